title: Merging tables
minutes: 45
skills:
- Pandas
- Data Analysis
fileName: invoices.py
hints:
- Merge with `how="left"` and `validate="many_to_one"`.
- Adding GST multiplies the amount by `1 + gst / 100`.
- Use `~skus.isin(products["sku"])`, then `sorted(set(...))`.
checks:
- name: Adds GST to each order
  code: |
    import pandas as pd
    products = pd.DataFrame({
        "sku": ["TEA", "FAN", "BAG"],
        "price": [200, 1500, 600],
        "gst": [5, 18, 18],
    })
    orders = pd.DataFrame({"sku": ["TEA", "FAN", "TEA"], "quantity": [3, 1, 1]})
    print(price_orders(orders, products)["total"].round(2).tolist())
  expected: |
    [630.0, 1770.0, 210.0]
- name: Keeps orders with an unknown SKU
  code: |
    import pandas as pd
    products = pd.DataFrame({
        "sku": ["TEA", "FAN", "BAG"],
        "price": [200, 1500, 600],
        "gst": [5, 18, 18],
    })
    orders = pd.DataFrame({"sku": ["PEN", "BAG"], "quantity": [5, 2]})
    print(price_orders(orders, products)["total"].round(2).tolist())
  expected: |
    [nan, 1416.0]
- name: Refuses a catalogue with a repeated SKU
  code: |
    import pandas as pd
    products = pd.DataFrame({"sku": ["TEA", "TEA"], "price": [200, 220], "gst": [5, 5]})
    orders = pd.DataFrame({"sku": ["TEA"], "quantity": [1]})
    try:
        print(len(price_orders(orders, products)), "rows")
    except ValueError:
        print("Raised ValueError")
  expected: |
    Raised ValueError
- name: Lists each unknown SKU once
  code: |
    import pandas as pd
    products = pd.DataFrame({
        "sku": ["TEA", "FAN", "BAG"],
        "price": [200, 1500, 600],
        "gst": [5, 18, 18],
    })
    orders = pd.DataFrame({"sku": ["PEN", "TEA", "MUG", "PEN"], "quantity": 1})
    print(list_unknown(orders, products))
  expected: |
    ['MUG', 'PEN']
