title: Threads and concurrency
minutes: 50
skills: [Java, Multithreading]
fileName: Sale.java
hints:
  - Make `reserveItem` synchronized, and check the stock inside it.
  - Create a pool with one thread for each seller, call `invokeAll`, then `get` each future.
checks:
  - name: Stops selling when stock runs out
    code: |
      var sale = new Sale(2);
      System.out.println(sale.reserveItem() + " " + sale.reserveItem() + " " + sale.reserveItem());
    expected: |
      true true false
  - name: Sells exactly the stock across four threads
    code: |
      var sale = new Sale(200000);
      var barrier = new CyclicBarrier(4);
      Callable<Long> buyer = () -> {
        barrier.await();
        return IntStream.range(0, 100000).filter(attempt -> sale.reserveItem()).count();
      };
      var pool = Executors.newFixedThreadPool(4);
      try {
        long soldCount = 0;
        for (var future : pool.invokeAll(Collections.nCopies(4, buyer))) {
          soldCount += future.get();
        }
        System.out.println(soldCount);
      } finally {
        pool.shutdown();
      }
    expected: |
      200000
  - name: Runs sellers together and keeps their order
    code: |
      var started = new CountDownLatch(1);
      Callable<Integer> slowSeller = () -> {
        if (!started.await(2, TimeUnit.SECONDS)) {
          throw new TimeoutException("The sellers ran one after another");
        }
        return 499;
      };
      Callable<Integer> fastSeller = () -> {
        started.countDown();
        return 450;
      };
      System.out.println(Sale.fetchQuotes(List.of(slowSeller, fastSeller)));
    expected: |
      [499, 450]
