# Fixes from the background survive the end of the process.
appId: app.toposcope
---
- runFlow: steps/start-recording.yaml
- pressKey: Home
- runFlow: steps/walk-500-m.yaml
- stopApp
- launchApp
- assertVisible: Your recording is safe
- tapOn:
    id: recovery-save
- assertVisible: '(4[5-9]\d|5[0-4]\d|550)\b.*'
