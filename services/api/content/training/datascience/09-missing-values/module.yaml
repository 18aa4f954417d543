title: Missing values
minutes: 40
skills:
- Pandas
- Data Cleaning
fileName: air.py
hints:
- '`aqi.where(aqi.between(0, 500))` keeps only valid values.'
- Call `mask_invalid` first in both other functions, so that sentinels never reach a median.
- Take `isna()` for the flag before you call `fillna` with the group medians.
checks:
- name: Masks values outside 0 to 500
  code: |
    import pandas as pd
    readings = pd.DataFrame({
        "city": ["Delhi"] * 4 + ["Mysuru"] * 3 + ["Leh"],
        "aqi": [200, 9999, 260, 500, 40, None, 0, -1],
    })
    print(mask_invalid(readings)["aqi"].tolist())
  expected: |
    [200.0, nan, 260.0, 500.0, 40.0, nan, 0.0, nan]
- name: Counts invalid values as missing
  code: |
    import pandas as pd
    readings = pd.DataFrame({
        "city": ["Delhi"] * 4 + ["Mysuru"] * 3 + ["Leh"],
        "aqi": [200, 9999, 260, 500, 40, None, 0, -1],
    })
    print(round(float(get_missing_share(readings)), 3))
  expected: |
    0.375
- name: Fills from the same city's median
  code: |
    import pandas as pd
    readings = pd.DataFrame({
        "city": ["Delhi"] * 4 + ["Mysuru"] * 3 + ["Leh"],
        "aqi": [200, 9999, 260, 500, 40, None, 0, -1],
    })
    print(fill_readings(readings)["aqi"].tolist())
  expected: |
    [200.0, 260.0, 260.0, 500.0, 40.0, 20.0, 0.0, nan]
- name: Flags gaps and leaves the input unchanged
  code: |
    import pandas as pd
    readings = pd.DataFrame({
        "city": ["Delhi"] * 4 + ["Mysuru"] * 3 + ["Leh"],
        "aqi": [200, 9999, 260, 500, 40, None, 0, -1],
    })
    table = fill_readings(readings)
    print(table.index[table["was_missing"]].tolist())
    print(readings["aqi"].tolist())
  expected: |
    [1, 5, 7]
    [200.0, 9999.0, 260.0, 500.0, 40.0, nan, 0.0, -1.0]
