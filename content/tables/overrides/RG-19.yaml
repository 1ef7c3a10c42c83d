# A5.1 introduces the three stages of Lyme disease. A7.5 names the second and third.
tableId: RG-19
hash: ec1cf3bdc054e902a6e6be65f1ec63e4120d5596e2ddac8e9e93d8855d57b178
splitBefore:
  A5: [érythème migrant]
  A6: [troubles de la conduction]
rows:
  - { heading: A2, rows: [3] }
  - heading: A4 A5.1
    rows:
      - { heading: A5.2, designation: A5.3 }
      - { heading: A6.1, designation: A6.2-10, condition: A7.5 }
      - { heading: A7.1, designation: A7.2-4, condition: A7.5 }
