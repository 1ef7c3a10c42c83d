# The last grid row holds a condition on every disease, and the end of the work list.
tableId: RG-87
hash: 5dc4ef3eac0493c7637aa0d4ba154129b1f08d370442cbcde3e61f269e3865a5
rows:
  - { works: C2:C5, rows: [2-4], condition: A5 }
