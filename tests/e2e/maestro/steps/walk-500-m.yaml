appId: app.toposcope
---
- travel:
    points:
      - 47.0, 11.0
      - 47.0045, 11.0
    speed: 5
