title: Reading CSV files
minutes: 35
skills:
- Python
- Data Cleaning
fileName: rainfall.py
hints:
- Open the file with `encoding="utf-8-sig"` and loop over `csv.DictReader(file)`.
- Put `float(row["rain_mm"])` in a `try` block, and use `None` on `ValueError`.
- In `list_missing`, test with `is None` so that a dry district is not listed.
checks:
- name: Reads rainfall as numbers
  code: |
    from pathlib import Path
    Path("rain.csv").write_text("district,rain_mm\nWayanad,84.5\nKota,3\n")
    print(sorted(read_rainfall("rain.csv").items()))
  expected: |
    [('Kota', 3.0), ('Wayanad', 84.5)]
- name: Handles quoted commas and reordered columns
  code: |
    from pathlib import Path
    Path("rain.csv").write_text('rain_mm,district\n12,"Bilaspur, HP"\n')
    print(sorted(read_rainfall("rain.csv").items()))
  expected: |
    [('Bilaspur, HP', 12.0)]
- name: Reads an Excel file with a missing value
  code: |
    from pathlib import Path
    Path("rain.csv").write_text("district,rain_mm\nPuri,7\nGaya,NA\n", encoding="utf-8-sig")
    print(sorted(read_rainfall("rain.csv").items()))
  expected: |
    [('Gaya', None), ('Puri', 7.0)]
- name: Lists missing readings but not zero
  code: |
    from pathlib import Path
    Path("rain.csv").write_text("district,rain_mm\nSalem,\nBarmer,0\nAgra,NA\n")
    print(list_missing("rain.csv"))
  expected: |
    ['Agra', 'Salem']
