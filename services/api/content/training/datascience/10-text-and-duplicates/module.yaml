title: Messy text and duplicates
minutes: 45
skills:
- Pandas
- Data Cleaning
fileName: customers.py
hints:
- Chain `.str.strip().str.title().replace(ALIASES)`.
- Remove `r"\D"` with `regex=True`, slice with `.str[-10:]` and use `where` on the length.
- Clean, `dropna(subset=["phone"])`, sort by `updated`, then drop duplicates with `keep="last"`.
checks:
- name: Normalises city names
  code: |
    import pandas as pd
    cities = pd.Series([" bombay", "BANGALORE ", "new delhi"])
    print(clean_cities(cities).tolist())
  expected: |
    ['Mumbai', 'Bengaluru', 'New Delhi']
- name: Keeps the last 10 digits of a phone
  code: |
    import pandas as pd
    phones = pd.Series(["+91 90000-00001", "09000000002", "91000 00003"])
    print(clean_phones(phones).tolist())
  expected: |
    ['9000000001', '9000000002', '9100000003']
- name: Marks short phones as missing
  code: |
    import pandas as pd
    phones = pd.Series(["12345", None, "9000000004"])
    print(clean_phones(phones).fillna("missing").tolist())
  expected: |
    ['missing', 'missing', '9000000004']
- name: Keeps the latest row of each valid phone
  code: |
    import pandas as pd
    customers = pd.DataFrame([
        ("+91 9000000001", "gurgaon", "2025-06-01"),
        ("90000 00001", "Jaipur", "2025-01-15"),
        ("9000000002", "Pune", "2025-02-01"),
        ("09000000002", "bombay", "2025-04-01"),
        ("none", "Patna", "2025-03-01"),
    ], columns=["phone", "city", "updated"])
    table = clean_customers(customers)
    print(sorted(table[["phone", "city"]].values.tolist()))
  expected: |
    [['9000000001', 'Gurugram'], ['9000000002', 'Mumbai']]
