# In section B, the designation and the work list both run over two grid rows.
tableId: RG-84
hash: 3d340c7ffe296688752fcdaeabea43edc45e6d86a853fa475fc7f33d8275863b
splitBefore:
  A7: [et ne s'aggravant pas]
rows:
  - { heading: A2, works: C3, rows: [3-5] }
  - { heading: A6, designation: A7:A8, works: C7:C8 }
