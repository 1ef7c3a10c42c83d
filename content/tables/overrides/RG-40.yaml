# In section A, one work list is spread over the grid rows, and A8 applies to the four diseases.
tableId: RG-40
hash: b7a441fb1a50ff78282b68775ca2462fbea94f110dba91e36367ebb63cd8bad9
rows:
  - { heading: A2 A3, works: C3:C8, rows: [4-7], condition: A8 }
  - { heading: A9, rows: [10] }
  - { heading: A11, rows: [12] }
  - { heading: A13, rows: [14] }
