title: 'Project: Checkout A/B test'
minutes: 70
skills:
- A/B Testing
- Statistics
- Pandas
fileName: experiment.py
hints:
- Filter to the variant, then take `groupby("user")["bought"].max()`.
- The standard error is `sqrt(pooled * (1 - pooled) * (1 / users_a + 1 / users_b))`.
- Check the p-value first, then compare rates rather than buyer counts.
checks:
- name: Counts users, not visits
  code: |
    import pandas as pd
    visits = pd.DataFrame({
        "user": [1, 1, 1, 1, 2, 3],
        "variant": ["A", "A", "A", "A", "A", "B"],
        "bought": [0, 1, 1, 0, 0, 0],
    })
    print(*[[int(n) for n in count_buyers(visits, v)] for v in "AB"])
  expected: |
    [1, 2] [0, 1]
- name: Gives a two-sided p-value in either direction
  code: |
    a, b = (50, 500), (60, 400)
    print(f"{get_p_value(a, b):.4f} {get_p_value(b, a):.4f}")
  expected: |
    0.0229 0.0229
- name: Picks B for a higher rate with fewer buyers
  code: |
    import pandas as pd
    def build_visits(a, b):
        rows = [
            (f"{variant}{index}", variant, int(index < buyers))
            for variant, (buyers, users) in [("A", a), ("B", b)]
            for index in range(users)
        ]
        return pd.DataFrame(rows, columns=["user", "variant", "bought"])
    print(choose_variant(build_visits((60, 600), (40, 200))))
  expected: |
    B
- name: Keeps A when the new page is worse
  code: |
    import pandas as pd
    def build_visits(a, b):
        rows = [
            (f"{variant}{index}", variant, int(index < buyers))
            for variant, (buyers, users) in [("A", a), ("B", b)]
            for index in range(users)
        ]
        return pd.DataFrame(rows, columns=["user", "variant", "bought"])
    print(choose_variant(build_visits((60, 300), (30, 300))))
  expected: |
    A
- name: Does not trust a small sample
  code: |
    import pandas as pd
    def build_visits(a, b):
        rows = [
            (f"{variant}{index}", variant, int(index < buyers))
            for variant, (buyers, users) in [("A", a), ("B", b)]
            for index in range(users)
        ]
        return pd.DataFrame(rows, columns=["user", "variant", "bought"])
    print(choose_variant(build_visits((4, 40), (8, 40))))
  expected: |
    inconclusive
