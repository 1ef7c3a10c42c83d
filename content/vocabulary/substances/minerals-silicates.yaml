families: [mineral-dusts]
entries:
  - name: kaolin
    cas: { 1332-58-7: c3po }
    synonyms: [argile blanche, terre à porcelaine, poussières de kaolin, china clay]
    links:
      RG-25: kaolinose
      RA-22: kaolinose
  - name: kaolinite
    cas: { 1318-74-7: tsca }
    links:
      RG-25: kaolinose
      RA-22: kaolinose
  - name: talc
    cas: { 14807-96-6: tsca }
    synonyms: [stéatite, poudre de talc, poussières de talc, talcum]
    links:
      RG-25: talcose
      RA-22: talcose
  - name: silicates cristallins
    synonyms: [crystalline silicates]
    links:
      RG-25: silicates cristallins (kaolin, talc)
      RA-22: silicates cristallins (kaolin, talc)
