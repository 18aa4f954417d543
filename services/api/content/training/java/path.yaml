title: Java Backend
description: Go from your first method to a tested payments API, with the collections, streams, concurrency and design that backend interviews ask about.
months:
  - Java basics
  - Objects and lists
  - Collections and generics
  - Errors, streams and files
  - Money, threads and algorithms
  - Testing and APIs
