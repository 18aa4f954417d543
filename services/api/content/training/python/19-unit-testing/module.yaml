title: Writing unit tests
minutes: 45
skills: [Python, Unit Testing]
fileName: test_fees.py
hints:
  - Test both sides of each boundary, which are -1 and 0, 3 and 4, and 10 and 11.
  - "Start every method name with `test`, and use `with self.assertRaises(ValueError):` for the refusal."
checks:
  - name: Passes for the correct function
    code: |
      import unittest
      from unittest.mock import patch
      def run_tests(faults):
          def get_fee(days):
              if days < 0:
                  if "negative" in faults:
                      return faults["negative"]
                  raise ValueError("days is negative")
              return faults.get(days, 0 if days <= 3 else 50 if days <= 10 else 200)
          result = unittest.TestResult()
          with patch.dict(get_late_fee.__globals__, get_late_fee=get_fee):
              unittest.defaultTestLoader.loadTestsFromTestCase(FeeTest).run(result)
          print("Tests pass" if result.wasSuccessful() else "Tests fail")
      run_tests({})
    expected: |
      Tests pass
  - name: Catches wrong fees on days 0, 3 and 4
    code: |
      import unittest
      from unittest.mock import patch
      def run_tests(faults):
          def get_fee(days):
              if days < 0:
                  if "negative" in faults:
                      return faults["negative"]
                  raise ValueError("days is negative")
              return faults.get(days, 0 if days <= 3 else 50 if days <= 10 else 200)
          result = unittest.TestResult()
          with patch.dict(get_late_fee.__globals__, get_late_fee=get_fee):
              unittest.defaultTestLoader.loadTestsFromTestCase(FeeTest).run(result)
          print("Tests pass" if result.wasSuccessful() else "Tests fail")
      for faults in [{0: 50}, {3: 50}, {4: 0}]:
          run_tests(faults)
    expected: |
      Tests fail
      Tests fail
      Tests fail
  - name: Catches the higher fee starting early or late
    code: |
      import unittest
      from unittest.mock import patch
      def run_tests(faults):
          def get_fee(days):
              if days < 0:
                  if "negative" in faults:
                      return faults["negative"]
                  raise ValueError("days is negative")
              return faults.get(days, 0 if days <= 3 else 50 if days <= 10 else 200)
          result = unittest.TestResult()
          with patch.dict(get_late_fee.__globals__, get_late_fee=get_fee):
              unittest.defaultTestLoader.loadTestsFromTestCase(FeeTest).run(result)
          print("Tests pass" if result.wasSuccessful() else "Tests fail")
      for faults in [{10: 200}, {11: 50}]:
          run_tests(faults)
    expected: |
      Tests fail
      Tests fail
  - name: Catches an accepted negative number
    code: |
      import unittest
      from unittest.mock import patch
      def run_tests(faults):
          def get_fee(days):
              if days < 0:
                  if "negative" in faults:
                      return faults["negative"]
                  raise ValueError("days is negative")
              return faults.get(days, 0 if days <= 3 else 50 if days <= 10 else 200)
          result = unittest.TestResult()
          with patch.dict(get_late_fee.__globals__, get_late_fee=get_fee):
              unittest.defaultTestLoader.loadTestsFromTestCase(FeeTest).run(result)
          print("Tests pass" if result.wasSuccessful() else "Tests fail")
      run_tests({"negative": 0})
    expected: |
      Tests fail
