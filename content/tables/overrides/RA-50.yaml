# The last cell ends with a condition on every disease.
tableId: RA-50
hash: 0ccfdadd39a9e9bc36f3d3ce3cf418563140e38060090c758c937ba1defb1522
rows:
  - { rows: [2, { designation: A3.1 }], condition: A3.2 }
