# Each disease has its own works. Grid row 12 stacks the two forms of hygroma.
# Sections A and E use the marker "(*)" for different footnotes, so each row contains its own.
tableId: RG-57
hash: 7242f65a7cb4cbe78f0224e3e0d274939de96c601279aa10eff3e98f0ba2c269
rows:
  - heading: A2 A3
    rows: [4, { rows: [5-6], condition: notes.1 }]
  - heading: A8 A9
    rows:
      - 10-11
      - { designation: A12.1 A12.2, delay: B12.1 }
      - { designation: A12.1 A12.3, delay: B12.2 }
      - 13
  - { heading: A14 A15, rows: [16-19] }
  - { heading: A20 A21, rows: [22-27] }
  - { heading: A28 A29, rows: [30] }
