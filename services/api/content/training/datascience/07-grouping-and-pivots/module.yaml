title: Grouping and pivot tables
minutes: 40
skills:
- Pandas
- Data Analysis
fileName: kirana.py
hints:
- Count different bills with `("bill", "nunique")` inside `agg`.
- '`transform("sum")` puts the store''s total on each of its rows.'
- Pass `aggfunc="sum"` and `fill_value=0` to `pivot_table`.
checks:
- name: Totals each store's revenue
  code: |
    import pandas as pd
    sales = pd.DataFrame({
        "store": ["Adyar", "Porur", "Adyar", "Adyar"],
        "bill": [1, 2, 1, 3],
        "category": ["Rice", "Rice", "Oil", "Rice"],
        "amount": [500, 300, 200, 100],
    })
    summary = summarize_stores(sales).loc[["Adyar", "Porur"]]
    print(summary["revenue"].astype(float).tolist())
  expected: |
    [800.0, 300.0]
- name: Counts bills, not rows
  code: |
    import pandas as pd
    sales = pd.DataFrame({
        "store": ["Adyar", "Porur", "Adyar", "Adyar"],
        "bill": [1, 2, 1, 3],
        "category": ["Rice", "Rice", "Oil", "Rice"],
        "amount": [500, 300, 200, 100],
    })
    summary = summarize_stores(sales).loc[["Adyar", "Porur"]]
    print(summary["bills"].astype(int).tolist())
  expected: |
    [2, 1]
- name: Gives each row's share of its store
  code: |
    import pandas as pd
    sales = pd.DataFrame({
        "store": ["Adyar", "Porur", "Adyar", "Adyar"],
        "bill": [1, 2, 1, 3],
        "category": ["Rice", "Rice", "Oil", "Rice"],
        "amount": [500, 300, 200, 100],
    })
    print(get_store_shares(sales).round(3).tolist())
  expected: |
    [0.625, 1.0, 0.25, 0.125]
- name: Pivots totals and fills gaps with 0
  code: |
    import pandas as pd
    sales = pd.DataFrame({
        "store": ["Adyar", "Porur", "Adyar", "Adyar"],
        "bill": [1, 2, 1, 3],
        "category": ["Rice", "Rice", "Oil", "Rice"],
        "amount": [500, 300, 200, 100],
    })
    table = pivot_sales(sales).loc[["Adyar", "Porur"], ["Oil", "Rice"]]
    print(table.astype(float).values.tolist())
  expected: |
    [[200.0, 600.0], [0.0, 300.0]]
