title: Decorators
minutes: 45
skills: [Python]
fileName: retry.py
hints:
  - Inside `decorate`, define a wrapper with `@wraps(function)` and return it.
  - Loop over the attempts, returning from inside `try`. On the last attempt, use `raise`.
checks:
  - name: Retries afresh on every call
    code: |
      calls = []
      @retry_call(3)
      def fetch_status(pnr, coach):
          calls.append(pnr)
          if len(calls) % 3:
              raise ConnectionError("timeout")
          return f"{pnr} {coach}"
      print(fetch_status(41, coach="S4"), len(calls))
      print(fetch_status(42, coach="B1"), len(calls))
    expected: |
      41 S4 3
      42 B1 6
  - name: Raises the error of the last attempt
    code: |
      calls = []
      @retry_call(2)
      def fetch_status():
          calls.append(1)
          raise ConnectionError(f"attempt {len(calls)}")
      try:
          fetch_status()
      except ConnectionError as error:
          print(error)
    expected: |
      attempt 2
  - name: Does not retry other errors
    code: |
      calls = []
      @retry_call(3)
      def fetch_status():
          calls.append(1)
          raise ValueError("pnr is invalid")
      try:
          fetch_status()
      except ValueError:
          print("Calls:", len(calls))
    expected: |
      Calls: 1
  - name: Keeps the function's name
    code: |
      @retry_call(2)
      def fetch_status():
          return "CNF"
      print(fetch_status.__name__)
    expected: |
      fetch_status
