name: Bug
description: The app does something wrong
labels: [bug]
body:
  - type: input
    id: environment
    attributes:
      label: Phone, system version, app version and language
    validations:
      required: true
  - type: textarea
    id: steps
    attributes:
      label: Steps to reproduce
      description: Leave out health data and routes that you do not want to publish.
    validations:
      required: true
  - type: textarea
    id: result
    attributes:
      label: Expected and actual result
    validations:
      required: true
