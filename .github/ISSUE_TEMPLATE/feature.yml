name: Feature
description: Something the app should do
labels: [feature]
body:
  - type: textarea
    id: need
    attributes:
      label: Who needs it, and for what
    validations:
      required: true
  - type: textarea
    id: acceptance
    attributes:
      label: Acceptance criteria
