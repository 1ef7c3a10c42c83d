families: [gases]
entries:
  - name: monoxyde de carbone
    cas: { 630-08-0: labour_code }
    synonyms: [oxyde de carbone, CO, carbon monoxide]
    links:
      RG-64: émanations d'oxyde de carbone
      RA-40: émanations d'oxyde de carbone
  - name: gaz d'échappement
    synonyms: [fumées d'échappement, exhaust gas]
    links:
      RG-64: [émanations d'oxyde de carbone, moteurs à allumage commandé]
      RA-40: [émanations d'oxyde de carbone, moteurs à allumage commandé]
  - name: gaz de combustion
    synonyms: [gaz de gazogène, gaz de haut fourneau]
    links:
      RG-64: oxyde de carbone provenant d'origines diverses, notamment de foyers industriels, de gazogènes
      RA-40: oxyde de carbone provenant d'origines diverses, notamment de foyers industriels, de gazogènes
  - name: émanations chlorées des piscines
    synonyms: [chlore des piscines, chlore combiné]
    links:
      RG-66: dérivés aminés des produits chlorés tels que la chloramine dans les piscines
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - name: arsine
    cas: { 7784-42-1: clp }
    synonyms: [hydrogène arsénié, trihydrure d'arsenic, arséniure d'hydrogène, AsH3]
    links:
      RG-21: émanations d'hydrogène arsénié
      RA-10: l'arsenic et ses composés minéraux
