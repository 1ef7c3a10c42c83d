families: [gases]
entries:
  - name: chlorure de vinyle
    cas: { 75-01-4: labour_code }
    synonyms:
      [chlorure de vinyle monomère, CVM, MVC, VCM, chloroéthylène, chloroéthène, vinyl chloride]
    links: { RG-52: chlorure de vinyle monomère, RG-52bis: chlorure de vinyle monomère }
  - name: bromure de méthyle
    cas: { 74-83-9: labour_code }
    synonyms: [bromométhane, methyl bromide]
    classes: [pesticides]
    links: { RG-26: bromure de méthyle, RA-23: bromure de méthyle }
  - name: chlorure de méthyle
    cas: { 74-87-3: clp }
    synonyms: [chlorométhane, methyl chloride]
    links: { RG-27: chlorure de méthyle }
  - name: chloroéthane
    cas: { 75-00-3: clp }
    synonyms: [chlorure d'éthyle, ethyl chloride]
    links: { RG-12: chloroéthane, RA-21: chloroéthane }
