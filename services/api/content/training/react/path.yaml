title: React Frontend
description: Go from modern JavaScript to fast, accessible and tested React screens that work with REST APIs.
months:
  - Modern JavaScript
  - Components and JSX
  - State and forms
  - Effects and APIs
  - Refs and shared state
  - Production React
