title: Correlation and trend lines
minutes: 45
skills:
- Statistics
- NumPy
fileName: trend.py
hints:
- Compare `abs(np.corrcoef(values, sales)[0, 1])` across the factors.
- '`np.polyfit(temps, sales, 1)` returns the slope and then the intercept.'
- Subtract the predictions from `sales`, then use `np.abs(...).argmax()`.
checks:
- name: Picks the strongest positive factor
  code: |
    import numpy as np
    factors = {"wind": np.array([9, 4, 8, 6]), "temperature": np.array([28, 31, 35, 39])}
    print(find_strongest(factors, np.array([80, 95, 120, 150])))
  expected: |
    temperature
- name: Counts a negative correlation as strong
  code: |
    import numpy as np
    factors = {"rain": np.array([30, 22, 11, 0]), "posters": np.array([1, 3, 2, 3])}
    print(find_strongest(factors, np.array([80, 95, 120, 150])))
  expected: |
    rain
- name: Predicts from the fitted line
  code: |
    import numpy as np
    temps = np.array([25, 30, 35, 40])
    sales = np.array([60, 100, 110, 150])
    print(f"{predict_sales(temps, sales, 36):.1f}")
  expected: |
    124.6
- name: Finds a day far below the line
  code: |
    import numpy as np
    temps = np.array([26, 28, 30, 32, 34, 36])
    sales = np.array([60, 80, 100, 70, 140, 160])
    print(int(find_unusual_day(temps, sales)))
  expected: |
    3
