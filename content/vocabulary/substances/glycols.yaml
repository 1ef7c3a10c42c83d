families: [solvents]
classes:
  - id: glycols
    label: glycols
    links: { RG-84: glycols, RA-48: glycols }
  - id: glycol-ethers
    label: éthers de glycol
    links: { RG-84: éthers de glycol, RA-48: éthers de glycols }
entries:
  - name: glycols
    classes: [glycols]
    links: { RG-66: 'médicaments et de leurs précurseurs, notamment : glycols' }
  - name: éthylène glycol
    cas: { 107-21-1: clp }
    synonyms: ['éthane-1,2-diol', éthanediol, monoéthylène glycol, MEG]
    classes: [glycols]
  - name: antigel
    synonyms: [liquide de refroidissement au glycol, eau glycolée]
    classes: [glycols]
  - name: propylène glycol
    cas: { 57-55-6: sandre }
    synonyms: ['propane-1,2-diol', '1,2-propanediol', monopropylène glycol, MPG]
    classes: [glycols]
  - name: diéthylène glycol
    cas: { 111-46-6: clp }
    synonyms: ["2,2'-oxydiéthanol"]
    classes: [glycols]
  - name: triéthylène glycol
    cas: { 112-27-6: sandre }
    synonyms: [TEG]
    classes: [glycols]
  - name: tétraéthylène glycol
    cas: { 112-60-7: pubchem }
    classes: [glycols]
  - name: dipropylène glycol
    cas: { 25265-71-8: tsca }
    synonyms: [oxydipropanol, DPG]
    classes: [glycols]
  - name: tripropylène glycol
    cas: { 24800-44-0: pubchem }
    classes: [glycols]
  - name: hexylène glycol
    cas: { 107-41-5: clp }
    synonyms: ['2-méthylpentane-2,4-diol']
    classes: [glycols]
  - name: butane-1,4-diol
    cas: { 110-63-4: sandre }
    synonyms: ['1,4-butanediol']
    classes: [glycols]
  - name: butylène glycol
    cas: { 107-88-0: sandre }
    synonyms: ['butane-1,3-diol', '1,3-butanediol']
    classes: [glycols]
  - name: propane-1,3-diol
    cas: { 504-63-2: pubchem }
    synonyms: ['1,3-propanediol']
    classes: [glycols]
  - name: éthers de glycol
    synonyms: [glycol ethers]
    classes: [glycol-ethers]
  - name: 2-méthoxyéthanol
    cas: { 109-86-4: labour_code }
    synonyms: [méthylglycol, EGME, méthylcellosolve, éther monométhylique de l'éthylène glycol]
    classes: [glycol-ethers]
  - name: 2-éthoxyéthanol
    cas: { 110-80-5: labour_code }
    synonyms: [éthylglycol, EGEE, cellosolve, éther monoéthylique de l'éthylène glycol]
    classes: [glycol-ethers]
  - name: 2-butoxyéthanol
    cas: { 111-76-2: labour_code }
    synonyms: [butylglycol, EGBE, butylcellosolve, éther monobutylique de l'éthylène glycol]
    classes: [glycol-ethers]
  - name: 2-propoxyéthanol
    cas: { 2807-30-9: clp }
    synonyms: [propylglycol, EGnPE, 2-(propyloxy)éthanol]
    classes: [glycol-ethers]
  - name: 2-isopropoxyéthanol
    cas: { 109-59-1: clp }
    synonyms: [isopropylglycol, EGiPE]
    classes: [glycol-ethers]
  - name: 2-hexyloxyéthanol
    cas: { 112-25-4: clp }
    synonyms: [hexylglycol, EGHE]
    classes: [glycol-ethers]
  - name: 2-phénoxyéthanol
    cas: { 122-99-6: clp }
    synonyms: [phénoxyéthanol, phénylglycol, EGPhE]
    classes: [glycol-ethers]
  - name: 1,2-diméthoxyéthane
    cas: { 110-71-4: clp }
    synonyms: [monoglyme, EGDME]
    classes: [glycol-ethers]
  - name: 1,2-diéthoxyéthane
    cas: { 629-14-1: clp }
    synonyms: [EGDEE]
    classes: [glycol-ethers]
  - name: 2-(2-méthoxyéthoxy)éthanol
    cas: { 111-77-3: clp }
    synonyms: [méthyldiglycol, DEGME, méthylcarbitol]
    classes: [glycol-ethers]
  - name: 2-(2-éthoxyéthoxy)éthanol
    cas: { 111-90-0: pubchem }
    synonyms: [éthyldiglycol, DEGEE, carbitol, ethoxydiglycol]
    classes: [glycol-ethers]
  - name: 2-(2-butoxyéthoxy)éthanol
    cas: { 112-34-5: clp }
    synonyms: [butyldiglycol, DEGBE, butylcarbitol, butoxydiglycol]
    classes: [glycol-ethers]
  - name: diglyme
    cas: { 111-96-6: clp }
    synonyms: [DEGDME, oxyde de bis(2-méthoxyéthyle), bis(2-methoxyethyl) ether]
    classes: [glycol-ethers]
  - name: éther diéthylique du diéthylène glycol
    cas: { 112-36-7: pubchem }
    synonyms: [DEGDEE, diethylene glycol diethyl ether]
    classes: [glycol-ethers]
  - name: triglyme
    cas: { 112-49-2: clp }
    synonyms: [TEGDME, '1,2-bis(2-méthoxyéthoxy)éthane']
    classes: [glycol-ethers]
  - name: méthyltriglycol
    cas: { 112-35-6: sandre }
    synonyms: [TEGME, triethylene glycol monomethyl ether]
    classes: [glycol-ethers]
  - name: éthyltriglycol
    cas: { 112-50-5: sandre }
    synonyms: [TEGEE, triethylene glycol monoethyl ether, '2-[2-(2-éthoxyéthoxy)éthoxy]éthanol']
    classes: [glycol-ethers]
  - name: butyltriglycol
    cas: { 143-22-6: clp }
    synonyms: [TEGBE, triethylene glycol monobutyl ether]
    classes: [glycol-ethers]
  - name: 1-méthoxypropan-2-ol
    cas: { 107-98-2: clp }
    synonyms:
      [
        1-méthoxy-2-propanol,
        méthoxypropanol,
        PGME,
        éther monométhylique du propylène glycol,
        1-méthoxypropane-2-ol,
      ]
    classes: [glycol-ethers]
  - name: 2-méthoxypropanol
    cas: { 1589-47-5: clp }
    synonyms: [2-méthoxypropan-1-ol]
    classes: [glycol-ethers]
  - name: 1-éthoxypropan-2-ol
    cas: { 1569-02-4: clp }
    synonyms: [1-éthoxy-2-propanol, PGEE]
    classes: [glycol-ethers]
  - name: 1-propoxypropan-2-ol
    cas: { 1569-01-3: pubchem }
    synonyms: [1-propoxy-2-propanol]
    classes: [glycol-ethers]
  - name: 1-butoxypropan-2-ol
    cas: { 5131-66-8: clp }
    synonyms: [1-butoxy-2-propanol, 3-butoxypropan-2-ol, PGBE, PnB]
    classes: [glycol-ethers]
  - name: 1-phénoxypropan-2-ol
    cas: { 770-35-4: tsca }
    synonyms: [1-phénoxy-2-propanol, PGPhE]
    classes: [glycol-ethers]
  - name: éther monométhylique du dipropylène glycol
    cas: { 34590-94-8: labour_code }
    synonyms: ['(2-méthoxyméthyléthoxy)propanol', DPGME, DPM, dipropylene glycol methyl ether]
    classes: [glycol-ethers]
  - name: éther monobutylique du dipropylène glycol
    cas: { 29911-28-2: tsca }
    synonyms: [1-(2-butoxy-1-méthyléthoxy)-2-propanol, DPGBE, DPnB]
    classes: [glycol-ethers]
  - name: éther monométhylique du tripropylène glycol
    cas: { 25498-49-1: tsca }
    synonyms: [tripropylene glycol monomethyl ether, TPGME]
    classes: [glycol-ethers]
  - name: éther diméthylique du dipropylène glycol
    cas: { 111109-77-4: tsca }
    synonyms: [DPGDME]
    classes: [glycol-ethers]
  - name: acétate de l'éther monométhylique du dipropylène glycol
    cas: { 88917-22-0: tsca }
    synonyms: [DPGMEA]
    classes: [glycol-ethers]
  - name: acétate de 2-méthoxyéthyle
    cas: { 110-49-6: labour_code }
    synonyms: [acétate de méthylglycol, EGMEA, 2-methoxyethyl acetate]
    classes: [glycol-ethers]
  - name: acétate de 2-éthoxyéthyle
    cas: { 111-15-9: labour_code }
    synonyms: [acétate d'éthylglycol, EGEEA, 2-ethoxyethyl acetate]
    classes: [glycol-ethers]
  - name: acétate de 2-butoxyéthyle
    cas: { 112-07-2: labour_code }
    synonyms: [acétate de butylglycol, EGBEA, 2-butoxyethyl acetate]
    classes: [glycol-ethers]
  - name: acétate de 2-méthoxy-1-méthyléthyle
    cas: { 108-65-6: labour_code }
    synonyms:
      [
        acétate de méthoxypropyle,
        acétate de 1-méthoxy-2-propyle,
        PGMEA,
        2-methoxy-1-methylethyl acetate,
      ]
    classes: [glycol-ethers]
  - name: acétate de 2-méthoxypropyle
    cas: { 70657-70-4: clp }
    synonyms: [2-methoxypropyl acetate]
    classes: [glycol-ethers]
  - name: acétate de 2-éthoxy-1-méthyléthyle
    cas: { 54839-24-6: clp }
    synonyms: [acétate d'éthoxypropyle, 2-ethoxy-1-methylethyl acetate]
    classes: [glycol-ethers]
  - name: acétate de butyldiglycol
    cas: { 124-17-4: pubchem }
    synonyms: [DEGBEA, 2-(2-butoxyethoxy)ethyl acetate]
    classes: [glycol-ethers]
  - name: acétate d'éthyldiglycol
    cas: { 112-15-2: sandre }
    synonyms: [DEGEEA, 2-(2-ethoxyethoxy)ethyl acetate]
    classes: [glycol-ethers]
