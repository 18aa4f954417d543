title: Python Developer
description: Start from your first function and finish with a database-backed API, learning files, SQL, testing and automation on the way.
months:
  - Python basics
  - Text and data structures
  - Errors, files and patterns
  - Classes and generators
  - SQL and testing
  - Algorithms and APIs
