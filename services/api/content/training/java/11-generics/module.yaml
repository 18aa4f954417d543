title: Generics
minutes: 40
skills: [Java]
fileName: Pages.java
hints:
  - A page starts at index `(number - 1) * size`. Limit both ends to `items.size()`.
  - "`(total + size - 1) / size` divides and rounds up."
checks:
  - name: Returns a full page of text
    code: |
      System.out.println(Pages.getPage(List.of("Pune", "Agra", "Kochi", "Surat"), 1, 2));
    expected: |
      Page[items=[Pune, Agra], pageCount=2]
  - name: Returns a short last page of numbers
    code: |
      System.out.println(Pages.getPage(List.of(10, 20, 30, 40, 50), 3, 2));
    expected: |
      Page[items=[50], pageCount=3]
  - name: Returns no items past the end
    code: |
      System.out.println(Pages.getPage(List.of(10, 20), 4, 2));
      System.out.println(Pages.getPage(List.of(), 1, 5));
    expected: |
      Page[items=[], pageCount=1]
      Page[items=[], pageCount=0]
  - name: Is unaffected by later changes
    code: |
      var items = new ArrayList<>(List.of(1, 2, 3));
      var page = Pages.getPage(items, 1, 2);
      items.set(0, 99);
      System.out.println(page.items());
    expected: |
      [1, 2]
