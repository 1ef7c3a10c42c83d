# Each disease has its own works: the slaughterhouse item is printed in both cells.
tableId: RG-77
hash: 906a477267819edac8856c36fee01ce583ace7d2b4b23298138c7d69412a9db8
rows: [2-3]
