# The last grid row holds the work list and a condition, both for every disease.
tableId: RA-52
hash: 55525949a6060d89ec7438fb10f2d11fa7b2ba0abdcf4b84f0e4358735889f2d
rows:
  - { works: C4, rows: [2-3, { designation: A4.1 }], condition: A4.2 }
