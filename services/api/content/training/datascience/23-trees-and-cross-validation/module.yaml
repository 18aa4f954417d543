title: Trees and cross-validation
minutes: 55
skills:
- Machine Learning
- scikit-learn
fileName: loans.py
hints:
- Use `cross_val_score(tree, X, y, cv=4).mean()` for each depth.
- '`max` returns the first of equal items, so give it the depths in sorted order.'
- Build a new tree with the chosen depth and call `fit(X, y)`.
checks:
- name: Scores each depth on held-out folds
  code: |
    import numpy as np
    ages = np.arange(80) * 37 % 80 / 2 + 20
    y = ((ages < 30) | (ages >= 50)).astype(int)
    y[::9] = 1 - y[::9]
    X = ages.reshape(-1, 1)
    scores = score_depths(X, y, [1, 2, 10])
    print([f"{scores[depth]:.4f}" for depth in [1, 2, 10]])
  expected: |
    ['0.6625', '0.8750', '0.7750']
- name: Chooses the highest score
  code: |
    print(choose_depth({2: 0.71, 4: 0.83, 8: 0.78}))
  expected: |
    4
- name: Prefers the shallower tree on a tie
  code: |
    print(choose_depth({6: 0.8, 3: 0.8, 1: 0.6}))
  expected: |
    3
- name: Fits the best tree on all the rows
  code: |
    import numpy as np
    ages = np.arange(80) * 37 % 80 / 2 + 20
    y = ((ages < 30) | (ages >= 50)).astype(int)
    y[::9] = 1 - y[::9]
    X = ages.reshape(-1, 1)
    tree = train_best_tree(X, y, [1, 2, 10])
    print(tree.max_depth, int(tree.tree_.n_node_samples[0]))
    print(tree.predict([[24], [40], [56]]).tolist())
  expected: |
    2 80
    [1, 0, 1]
