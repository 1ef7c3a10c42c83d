# One work list is spread over two grid rows. The notes are diagnostic conditions.
tableId: RG-24
hash: 362d8a2563a2af5b87e1a56b19f5845faa5b09999c5a5088dcc88f92de18deef
rows:
  - works: C2:C3
    rows:
      - { rows: [2-3], condition: notes.1 }
      - { rows: [4], condition: notes.2 }
