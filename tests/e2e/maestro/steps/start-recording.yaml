# Starts a recording in a fresh install that has every permission.
appId: app.toposcope
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- setLocation:
    latitude: 47.0
    longitude: 11.0
- extendedWaitUntil:
    visible:
      id: onboarding-screen
    timeout: 30000
- repeat:
    while:
      visible:
        id: onboarding-screen
    commands:
      - tapOn:
          id: onboarding-skip
- tapOn:
    id: tab-track
- tapOn:
    id: track-start
- assertVisible: Recording
