# Four diseases and their delays are stacked in one grid row.
tableId: RA-4
hash: c33ae6ed97f4f7220d4e40891aaf7fd2ae6c86f1d8ecdd97c9273e8eeecbc7c6
rows:
  - { designation: A2.1, delay: B2.1 }
  - { designation: A2.2, delay: B2.2 }
  - { designation: A2.3, delay: B2.3 }
  - { designation: A2.4, delay: B2.4 }
