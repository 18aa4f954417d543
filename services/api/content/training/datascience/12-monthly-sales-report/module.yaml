title: 'Project: Monthly sales report'
minutes: 70
skills:
- Pandas
- Data Cleaning
- Data Analysis
fileName: sales.py
hints:
- Use `format="%d/%m/%Y"` and `errors="coerce"`, then `dropna` before `drop_duplicates`.
- Group by `.dt.to_period("M")` and reindex on `pd.period_range` with `fill_value=0`.
- Hide a previous revenue of zero with `previous.where(previous > 0)` before dividing.
checks:
- name: Drops unreadable rows, then repeats
  code: |
    import pandas as pd
    orders = pd.DataFrame([
        (1, "05/12/2024", "2,000"),
        (2, "03/01/2025", "1,800"),
        (2, "03/01/2025", "1,800"),
        (3, "20/01/2025", "700"),
        (4, "31/02/2025", "900"),
        (5, "02/03/2025", "unpaid"),
        (5, "02/03/2025", "400"),
    ], columns=["order_id", "date", "amount"])
    table = clean_orders(orders)
    print(table["order_id"].tolist())
    print(table["amount"].astype(float).tolist())
  expected: |
    [1, 2, 3, 5]
    [2000.0, 1800.0, 700.0, 400.0]
- name: Reads the day before the month
  code: |
    import pandas as pd
    orders = pd.DataFrame({"order_id": [1], "date": ["03/04/2025"], "amount": ["50"]})
    print(clean_orders(orders)["date"].dt.strftime("%Y-%m-%d").tolist())
  expected: |
    ['2025-04-03']
- name: Reports every month, even an empty one
  code: |
    import pandas as pd
    orders = pd.DataFrame([
        (1, "05/12/2024", "2,000"),
        (2, "03/01/2025", "1,800"),
        (2, "03/01/2025", "1,800"),
        (3, "20/01/2025", "700"),
        (4, "31/02/2025", "900"),
        (5, "02/03/2025", "unpaid"),
        (5, "02/03/2025", "400"),
    ], columns=["order_id", "date", "amount"])
    report = build_report(orders)
    print([str(month) for month in report.index])
    print(report["revenue"].astype(float).tolist())
  expected: |
    ['2024-12', '2025-01', '2025-02', '2025-03']
    [2000.0, 2500.0, 0.0, 400.0]
- name: Gives growth only where it is defined
  code: |
    import pandas as pd
    orders = pd.DataFrame([
        (1, "05/12/2024", "2,000"),
        (2, "03/01/2025", "1,800"),
        (2, "03/01/2025", "1,800"),
        (3, "20/01/2025", "700"),
        (4, "31/02/2025", "900"),
        (5, "02/03/2025", "unpaid"),
        (5, "02/03/2025", "400"),
    ], columns=["order_id", "date", "amount"])
    print(build_report(orders)["growth"].round(1).tolist())
  expected: |
    [nan, 25.0, -100.0, nan]
