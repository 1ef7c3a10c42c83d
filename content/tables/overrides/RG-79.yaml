# The footnote is printed inside the designation cell.
tableId: RG-79
hash: fcf97502560e324481442f945c106f40d29838f1736579097efd4de7664cdbab
notes: [A2.2]
rows:
  - designation: A2.1
