title: 'Project: Churn prediction'
minutes: 90
skills:
- Machine Learning
- scikit-learn
- Pandas
fileName: churn.py
hints:
- Follow the lesson's pipeline, with `NUMERIC` and `["plan"]` as the two column lists.
- Fit on `history[FEATURES]`, so that no other column is used or needed later.
- Add `predict_proba(...)[:, 1]` as a column, then use `nlargest(limit, "risk")`.
checks:
- name: Estimates risk without the leaked column
  code: |
    import pandas as pd
    history = pd.DataFrame({
        "months": [2, 4, None, 6, 12, 18, 30, 90],
        "complaints": [3, 1, 4, 0, 2, 0, 1, 0],
        "plan": ["prepaid"] * 4 + ["postpaid"] * 4,
        "ported_out": [1, 1, 1, 0, 1, 0, 0, 0],
        "churned": [1, 1, 1, 0, 1, 0, 0, 0],
    })
    model = train_model(history)
    customers = pd.DataFrame({"months": [3, 48], "complaints": [3, 0], "plan": ["prepaid", "postpaid"]})
    print(model.predict_proba(customers)[:, 1].round(2).tolist())
  expected: |
    [0.87, 0.14]
- name: Fills a gap with the training median
  code: |
    import pandas as pd
    history = pd.DataFrame({
        "months": [2, 4, None, 6, 12, 18, 30, 90],
        "complaints": [3, 1, 4, 0, 2, 0, 1, 0],
        "plan": ["prepaid"] * 4 + ["postpaid"] * 4,
        "ported_out": [1, 1, 1, 0, 1, 0, 0, 0],
        "churned": [1, 1, 1, 0, 1, 0, 0, 0],
    })
    model = train_model(history)
    customers = pd.DataFrame({"months": [float("nan")], "complaints": [1], "plan": ["prepaid"]})
    print(model.predict_proba(customers)[:, 1].round(2).tolist())
  expected: |
    [0.54]
- name: Accepts a plan it has never seen
  code: |
    import pandas as pd
    history = pd.DataFrame({
        "months": [2, 4, None, 6, 12, 18, 30, 90],
        "complaints": [3, 1, 4, 0, 2, 0, 1, 0],
        "plan": ["prepaid"] * 4 + ["postpaid"] * 4,
        "ported_out": [1, 1, 1, 0, 1, 0, 0, 0],
        "churned": [1, 1, 1, 0, 1, 0, 0, 0],
    })
    model = train_model(history)
    customers = pd.DataFrame({"months": [10], "complaints": [2], "plan": ["family"]})
    print(model.predict_proba(customers)[:, 1].round(2).tolist())
  expected: |
    [0.68]
- name: Lists the riskiest customers first
  code: |
    import pandas as pd
    history = pd.DataFrame({
        "months": [2, 4, None, 6, 12, 18, 30, 90],
        "complaints": [3, 1, 4, 0, 2, 0, 1, 0],
        "plan": ["prepaid"] * 4 + ["postpaid"] * 4,
        "ported_out": [1, 1, 1, 0, 1, 0, 0, 0],
        "churned": [1, 1, 1, 0, 1, 0, 0, 0],
    })
    model = train_model(history)
    customers = pd.DataFrame({
        "id": [101, 102, 103, 104],
        "months": [60, 8, 20, 2],
        "complaints": [0, 2, 1, 5],
        "plan": ["postpaid", "prepaid", "postpaid", "prepaid"],
    })
    print(list_at_risk(model, customers, 3))
  expected: |
    [104, 102, 103]
