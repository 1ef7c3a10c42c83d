# Each disease has its own works: powdered salt is printed in both cells.
tableId: RG-78
hash: f17be3086cf9f0de52882608a99686fe1d3159999550d4824f01c2044ed7feaf
rows: [2-3]
