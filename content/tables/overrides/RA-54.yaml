# Each section has its own works.
tableId: RA-54
hash: d01bd243e3a480c1eb0fb996935d56a0791e8e3f9bc3f6b57a6935305697a7fc
rows: [2-3]
