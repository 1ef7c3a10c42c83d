# The respiratory disease has its own works, as in RG-36.
tableId: RA-25
hash: cf6be2cd16c680cbfeefef22a8a906a0a0377165b20d16f3811e5bcb2d548a78
rows: [2-6]
