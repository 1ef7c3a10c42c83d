# Grid rows 2 and 5 are headings.
tableId: RG-33
hash: 3c4e538a551c17866659fc907d9314b25a3097b7d0b25aacbbe47643b98ee741
rows:
  - { heading: A2, rows: [3-4] }
  - { heading: A5, rows: [6-7] }
