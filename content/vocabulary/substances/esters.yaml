families: [solvents]
classes:
  - id: ester-solvents
    label: esters
    links: { RG-84: esters, RA-48: esters }
entries:
  - name: esters
    synonyms: [solvants esters]
    classes: [ester-solvents]
  - name: acétate d'éthyle
    cas: { 141-78-6: labour_code }
    synonyms: [ethyl acetate, éthanoate d'éthyle]
    classes: [ester-solvents]
  - name: acétate de méthyle
    cas: { 79-20-9: clp }
    synonyms: [methyl acetate]
    classes: [ester-solvents]
  - name: acétate de propyle
    cas: { 109-60-4: clp }
    synonyms: [propyl acetate, acétate de n-propyle]
    classes: [ester-solvents]
  - name: acétate d'isopropyle
    cas: { 108-21-4: clp }
    synonyms: [isopropyl acetate]
    classes: [ester-solvents]
  - name: acétate de butyle
    cas: { 123-86-4: labour_code }
    synonyms: [acétate de n-butyle, n-butyl acetate]
    classes: [ester-solvents]
  - name: acétate d'isobutyle
    cas: { 110-19-0: labour_code }
    synonyms: [isobutyl acetate]
    classes: [ester-solvents]
  - name: acétate de sec-butyle
    cas: { 105-46-4: labour_code }
    synonyms: [sec-butyl acetate]
    classes: [ester-solvents]
  - name: acétate de tert-butyle
    cas: { 540-88-5: clp }
    synonyms: [tert-butyl acetate]
    classes: [ester-solvents]
  - name: acétate d'amyle
    cas: { 628-63-7: labour_code }
    synonyms: [acétate de pentyle, pentyl acetate]
    classes: [ester-solvents]
  - name: acétate d'isoamyle
    cas: { 123-92-2: labour_code }
    synonyms: [acétate d'isopentyle, isopentyl acetate]
    classes: [ester-solvents]
  - name: acétate de 1-méthylbutyle
    cas: { 626-38-0: labour_code }
    synonyms: [1-methylbutyl acetate]
    classes: [ester-solvents]
  - name: acétate d'hexyle
    cas: { 142-92-7: pubchem }
    synonyms: [hexyl acetate]
    classes: [ester-solvents]
  - name: acétate de 2-éthylhexyle
    cas: { 103-09-3: pubchem }
    synonyms: [2-ethylhexyl acetate]
    classes: [ester-solvents]
  - name: acétate de vinyle
    cas: { 108-05-4: labour_code }
    synonyms: [vinyl acetate]
    classes: [ester-solvents]
  - name: formiate de méthyle
    cas: { 107-31-3: clp }
    synonyms: [methyl formate]
    classes: [ester-solvents]
  - name: formiate d'éthyle
    cas: { 109-94-4: clp }
    synonyms: [ethyl formate]
    classes: [ester-solvents]
  - name: propionate de méthyle
    cas: { 554-12-1: clp }
    synonyms: [methyl propionate]
    classes: [ester-solvents]
  - name: propionate d'éthyle
    cas: { 105-37-3: clp }
    synonyms: [ethyl propionate]
    classes: [ester-solvents]
  - name: propionate de butyle
    cas: { 590-01-2: clp }
    synonyms: [n-butyl propionate]
    classes: [ester-solvents]
  - name: butyrate d'éthyle
    cas: { 105-54-4: pubchem }
    synonyms: [ethyl butyrate]
    classes: [ester-solvents]
  - name: 3-éthoxypropionate d'éthyle
    cas: { 763-69-9: pubchem }
    synonyms: [ethyl 3-ethoxypropionate, EEP]
    classes: [ester-solvents]
  - name: lactate d'éthyle
    cas: { 97-64-3: clp, 687-47-8: clp }
    synonyms: [ethyl lactate, ethyl L-lactate]
    classes: [ester-solvents]
  - name: lactate de méthyle
    cas: { 547-64-8: clp }
    synonyms: [methyl lactate]
    classes: [ester-solvents]
  - name: lactate de butyle
    cas: { 138-22-7: pubchem }
    synonyms: [butyl lactate]
    classes: [ester-solvents]
  - name: acétoacétate d'éthyle
    cas: { 141-97-9: pubchem }
    synonyms: [ethyl acetoacetate]
    classes: [ester-solvents]
  - name: carbonate de diméthyle
    cas: { 616-38-6: clp }
    synonyms: [dimethyl carbonate]
    classes: [ester-solvents]
  - name: carbonate de diéthyle
    cas: { 105-58-8: pubchem }
    synonyms: [diethyl carbonate]
    classes: [ester-solvents]
  - name: carbonate de propylène
    cas: { 108-32-7: clp }
    synonyms: [propylene carbonate]
    classes: [ester-solvents]
  - name: gamma-butyrolactone
    cas: { 96-48-0: pubchem }
    synonyms: [butyrolactone, GBL]
    classes: [ester-solvents]
  - name: adipate de diméthyle
    cas: { 627-93-0: tsca }
    synonyms: [dimethyl adipate]
    classes: [ester-solvents]
  - name: glutarate de diméthyle
    cas: { 1119-40-0: pubchem }
    synonyms: [dimethyl glutarate]
    classes: [ester-solvents]
  - name: succinate de diméthyle
    cas: { 106-65-0: pubchem }
    synonyms: [dimethyl succinate]
    classes: [ester-solvents]
  - name: esters dibasiques
    synonyms: [DBE, dibasic esters]
    classes: [ester-solvents]
  - name: triacétine
    cas: { 102-76-1: pubchem }
    synonyms: [triacetin, triacétate de glycérol]
    classes: [ester-solvents]
