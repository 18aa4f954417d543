title: Your first model
minutes: 50
skills:
- Machine Learning
- scikit-learn
fileName: rent.py
hints:
- Pass `test_size=0.25` and `random_state=0`.
- '`LinearRegression().fit(X, y)` returns the fitted model.'
- Subtract each prediction from `test["rent"]`, then take `.abs().mean()`.
checks:
- name: Holds back a repeatable quarter of the rows
  code: |
    import pandas as pd
    flats = pd.DataFrame({"sqft": range(500, 1300, 100), "metro_km": 2, "rent": 15000})
    train, test = split_flats(flats)
    print(len(train), sorted(test.index.tolist()))
  expected: |
    6 [2, 6]
- name: Learns one slope per feature
  code: |
    import pandas as pd
    train = pd.DataFrame({
        "id": [7, 3, 9, 4],
        "sqft": [500, 700, 900, 1500],
        "metro_km": [1, 4, 2, 3],
        "rent": [14000, 15000, 21000, 32000],
    })
    print(train_model(train).coef_.round(1).tolist())
  expected: |
    [20.0, -1000.0]
- name: Predicts the rent of a new flat
  code: |
    import pandas as pd
    train = pd.DataFrame({
        "id": [7, 3, 9, 4],
        "sqft": [500, 700, 900, 1500],
        "metro_km": [1, 4, 2, 3],
        "rent": [14000, 15000, 21000, 32000],
    })
    flat = pd.DataFrame({"sqft": [1000], "metro_km": [5]})
    print(f"{train_model(train).predict(flat)[0]:.0f}")
  expected: |
    20000
- name: Scores the model and baseline on the test rows
  code: |
    import pandas as pd
    train = pd.DataFrame({
        "id": [7, 3, 9, 4],
        "sqft": [500, 700, 900, 1500],
        "metro_km": [1, 4, 2, 3],
        "rent": [14000, 15000, 21000, 32000],
    })
    test = pd.DataFrame({"id": [1, 2], "sqft": [1000, 1400], "metro_km": [2, 2], "rent": [24000, 30500]})
    model_mae, baseline_mae = compare_errors(train, test)
    print(f"{model_mae:.0f} {baseline_mae:.0f}")
  expected: |
    750 9250
