title: "Project: a price cache"
minutes: 60
skills: [Java, Data Structures]
fileName: Cache.java
hints:
  - Keep the entries in a `LinkedHashMap<K, V>`.
  - On every use, remove the key and put it back so that it moves to the end.
  - The oldest key is `entries.keySet().iterator().next()`.
checks:
  - name: Returns hits and misses
    code: |
      var cache = new Cache<String, Integer>(2);
      cache.put("rice", 60);
      cache.put("dal", 120);
      System.out.println(cache.get("ghee") + " " + cache.get("rice"));
    expected: |
      Optional.empty Optional[60]
  - name: Evicts the oldest entry
    code: |
      var cache = new Cache<String, Integer>(2);
      cache.put("rice", 60);
      cache.put("dal", 120);
      cache.put("atta", 45);
      System.out.println(cache.get("rice") + " " + cache.get("atta"));
    expected: |
      Optional.empty Optional[45]
  - name: Counts a read as a use
    code: |
      var cache = new Cache<String, Integer>(2);
      cache.put("rice", 60);
      cache.put("dal", 120);
      cache.get("rice");
      cache.put("atta", 45);
      System.out.println(cache.get("rice") + " " + cache.get("dal"));
    expected: |
      Optional[60] Optional.empty
  - name: Counts an update as a use
    code: |
      var cache = new Cache<String, Integer>(2);
      cache.put("rice", 60);
      cache.put("dal", 120);
      cache.put("rice", 65);
      cache.put("atta", 45);
      System.out.println(cache.get("rice") + " " + cache.get("dal"));
    expected: |
      Optional[65] Optional.empty
  - name: Evicts nothing on an update
    code: |
      var cache = new Cache<String, Integer>(2);
      cache.put("rice", 60);
      cache.put("dal", 120);
      cache.put("dal", 110);
      System.out.println(cache.get("rice") + " " + cache.get("dal"));
    expected: |
      Optional[60] Optional[110]
