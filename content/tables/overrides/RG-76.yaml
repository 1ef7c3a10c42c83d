# Each section has its own works. A condition that closes a list applies to all of its items.
# That includes the singular "confirmée" of A5, which earlier versions print in the plural.
tableId: RG-76
hash: 8fdc3d19b9bdbfb132a24dce778beb0cf4f2d4ac1ea987544afa411fa38db858
splitBefore:
  A2: [avec mise en évidence]
  A3: [avec mise en évidence]
  A5: [confirmée]
  A11: [confirmées]
  A12: [confirmées]
  A17: [confirmées]
rows:
  - 2-5
  - heading: A6.1-2
    rows:
      - { heading: A6.3, rows: [7-10, { designation: A11.1 }], condition: A11.2 }
  - 12-20
