# One work list, common to every disease, is spread over several grid rows.
tableId: RG-75
hash: e2a074032ddfa0b583b71095cd6ed92f7b4a3e0af487a07b915e20cb43ebc53d
rows:
  - { works: C2:C5, rows: [2-5] }
