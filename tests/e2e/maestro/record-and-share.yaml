# A 500 m walk is saved within 10%, and its export opens the system's share sheet.
appId: app.toposcope
---
- runFlow: steps/start-recording.yaml
- runFlow: steps/walk-500-m.yaml
- tapOn:
    id: track-stop
- tapOn:
    id: finish-save
- assertVisible: '(4[5-9]\d|5[0-4]\d|550)\b.*'
- tapOn:
    id: activity-export
- assertVisible: '.* hike \d{4}-\d\d-\d\d.*'
