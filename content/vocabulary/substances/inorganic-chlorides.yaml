families: [mineral-dusts]
entries:
  - name: chlorure de potassium
    cas: { 7447-40-7: tsca }
    synonyms: [sylvinite, sylvite, KCl, potassium chloride]
    links: { RG-67: poussières de chlorure de potassium }
  - name: chlorure de sodium
    cas: { 7647-14-5: sandre }
    synonyms: [sel, sel gemme, halite, saumure, NaCl, sodium chloride]
    links: { RG-78: chlorure de sodium dans les mines de sel et leurs dépendances }
