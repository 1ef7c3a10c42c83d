# The last cell ends with two conditions, the first of which names the acute and subacute forms.
tableId: RA-6
hash: abdfc617f1a28bae1a2f9e983d9e21ba572c2c41eb53b39553301996b018d984
rows:
  - { rows: [2-3], condition: A4.12 }
  - { designation: A4.1-11, condition: A4.13 }
