# Each disease has its own works. The lead-ins A8 and A19 govern the dash items below them.
tableId: RA-39
hash: e36589e5748fb8cc7fe76c7eee2c1a71d2a919e758f53c59259641677d94d22d
rows:
  - { heading: A2, rows: [3-4] }
  - heading: A5
    rows: [6-7, { heading: A8, rows: [9-10] }, 11]
  - { heading: A12, rows: [13-16] }
  - heading: A17
    rows: [18, { heading: A19, rows: [20-21] }, 22-23]
  - { heading: A24, rows: [25] }
