title: NumPy arrays
minutes: 40
skills:
- NumPy
- Python
fileName: power.py
hints:
- Above 100 units, the bill is `400 + (units - 100) * 7`. Choose with `np.where`.
- One result per column needs `axis=0`.
- For row means that broadcast, use `axis=1, keepdims=True`.
checks:
- name: Bills homes within the first slab
  code: |
    import numpy as np
    bills = calculate_bills(np.array([0, 60, 100]))
    print(bills.astype(float).tolist())
  expected: |
    [0.0, 240.0, 400.0]
- name: Charges the higher rate only on extra units
  code: |
    import numpy as np
    bills = calculate_bills(np.array([101, 250]))
    print(bills.astype(float).tolist())
  expected: |
    [407.0, 1450.0]
- name: Gives one mean per month
  code: |
    import numpy as np
    usage = np.array([[80, 100, 180], [120, 200, 280]])
    print(get_monthly_means(usage).round(2).tolist())
  expected: |
    [100.0, 150.0, 230.0]
- name: Centres each home on its own mean
  code: |
    import numpy as np
    usage = np.array([[80, 100, 180], [120, 200, 280]])
    print(center_homes(usage).round(2).tolist())
  expected: |
    [[-40.0, -20.0, 60.0], [-80.0, 0.0, 80.0]]
