# Each section has its own works.
tableId: RA-35bis
hash: d2f98d3b05153653219827ca4f38c004109be4766d93ec403a99d82c562fc5cd
rows: [2-4]
