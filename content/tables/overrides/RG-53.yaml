# The condition printed in the last cell names sections A and B.
tableId: RG-53
hash: 3b74a785724148063eb7f99763731c0cebbe8dab70455e2f06f7988af1847cbd
rows:
  - condition: A6.4
    rows:
      - { heading: A2, rows: [3] }
      - { heading: A4, rows: [5, { designation: A6.1-3 }] }
