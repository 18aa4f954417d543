title: HTTP and REST
minutes: 50
skills: [Java, REST APIs]
fileName: MenuApi.java
hints:
  - Check the path with `matches("/dishes/[a-z]+")` and the body with `matches("[0-9]{1,4}")`.
  - Find out whether the dish exists before you change the map.
checks:
  - name: Creates, updates and reads a dish
    code: |
      var api = new MenuApi();
      System.out.println(api.handleRequest("PUT", "/dishes/dosa", "50").status());
      System.out.println(api.handleRequest("PUT", "/dishes/dosa", "60").status());
      System.out.println(api.handleRequest("GET", "/dishes/dosa", ""));
    expected: |
      201
      200
      Response[status=200, body=60]
  - name: Stores nothing for an invalid price
    code: |
      var api = new MenuApi();
      for (var body : List.of("", "-5", "12345")) {
        System.out.println(api.handleRequest("PUT", "/dishes/idli", body).status());
      }
      System.out.println(api.handleRequest("GET", "/dishes/idli", "").status());
    expected: |
      400
      400
      400
      404
  - name: Deletes a dish once
    code: |
      var api = new MenuApi();
      api.handleRequest("PUT", "/dishes/vada", "20");
      System.out.println(api.handleRequest("DELETE", "/dishes/vada", "").status());
      System.out.println(api.handleRequest("DELETE", "/dishes/vada", "").status());
    expected: |
      204
      404
  - name: Refuses other paths and methods
    code: |
      var api = new MenuApi();
      System.out.println(api.handleRequest("PUT", "/dishes/", "20").status());
      System.out.println(api.handleRequest("PUT", "/dishes/vada/extra", "20").status());
      System.out.println(api.handleRequest("POST", "/dishes/vada", "20").status());
    expected: |
      404
      404
      405
