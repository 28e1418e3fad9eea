# The notification follows the distance while the phone is locked. Needs a swipe lock screen.
appId: app.toposcope
tags:
  - android
---
- runFlow: steps/start-recording.yaml
- pressKey: Lock
- runFlow: steps/walk-500-m.yaml
- pressKey: Power
- extendedWaitUntil:
    visible: 'Recording · 0\.(4[5-9]|5[0-5])\hkm · .*'
    timeout: 30000
