# Heading rows name the transmission route and the virus. A condition follows the rows it governs.
tableId: RG-45
hash: 86311c19930d91a9d66f04e04018fadf37d864604bbb8a0ccaed1efb29e6dea7
rows:
  - heading: A2 A3
    rows:
      - { heading: A4, rows: [5-7], condition: A8 }
      - { heading: A9, rows: [10-11], condition: A12 }
  - heading: A13 A14
    rows:
      - heading: A15
        rows:
          - { rows: [16-19], condition: A20 }
          - { rows: [21-23], condition: A24 }
      - { heading: A25, rows: [26-28], condition: A29 }
      - heading: A30
        rows:
          - { rows: [31-32], condition: A33 }
          - { rows: [{ designation: A34:A36 }, 37-38], condition: A39 }
