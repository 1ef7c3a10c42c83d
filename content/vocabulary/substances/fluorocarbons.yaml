families: [gases]
classes:
  - id: freons
    label: fréons, par leurs produits de pyrolyse
    links: { RG-66: fréons }
entries:
  - name: fréons
    synonyms: [fluides frigorigènes, chlorofluorocarbures, hydrochlorofluorocarbures, CFC, HCFC]
    classes: [freons]
    links: { RG-12: trichlorofluorométhane, RA-21: trichlorofluorométhane }
  - name: trichlorofluorométhane
    cas: { 75-69-4: sandre }
    synonyms: [CFC-11, fréon 11]
    classes: [freons, liquid-halogenated-hydrocarbons]
    links: { RG-12: trichlorofluorométhane, RA-21: trichlorofluorométhane }
  - name: 1,1,2,2-tétrachloro-1,2-difluoroéthane
    cas: { 76-12-0: tsca }
    synonyms: [CFC-112, fréon 112]
    classes: [freons]
    links:
      RG-12: '1,1,2,2-tétrachloro-1,2-difluoroéthane'
      RA-21: '1,1,2,2-tétrachloro-1,2-difluoroéthane'
  - name: 1,1,1,2-tétrachloro-2,2-difluoroéthane
    cas: { 76-11-9: tsca }
    synonyms: [CFC-112a]
    classes: [freons]
    links:
      RG-12: '1,1,1,2-tétrachloro-2,2-difluoroéthane'
      RA-21: '1,1,1,2-tétrachloro-2,2-difluoroéthane'
  - name: 1,1,2-trichloro-1,2,2-trifluoroéthane
    cas: { 76-13-1: sandre }
    synonyms: [CFC-113, fréon 113]
    classes: [freons, liquid-halogenated-hydrocarbons]
    links:
      RG-12: '1,1,2-trichloro-1,2,2-trifluoroéthane'
      RA-21: '1,1,2-trichloro-1,2,2-trifluoroéthane'
  - name: 1,1,1-trichloro-2,2,2-trifluoroéthane
    cas: { 354-58-5: pubchem }
    synonyms: [CFC-113a]
    classes: [freons, liquid-halogenated-hydrocarbons]
    links:
      RG-12: '1,1,1-trichloro-2,2,2-trifluoroéthane'
      RA-21: '1,1,1-trichloro-2,2,2-trifluoroéthane'
  - name: 1,1-dichloro-2,2,2-trifluoroéthane
    cas: { 306-83-2: tsca }
    synonyms: [HCFC-123, '2,2-dichloro-1,1,1-trifluoroéthane']
    classes: [freons, liquid-halogenated-hydrocarbons]
    links:
      RG-12: '1,1-dichloro-2,2,2-trifluoroéthane'
      RA-21: '1,1-dichloro-2,2,2-trifluoroéthane'
  - name: 1,2-dichloro-1,1-difluoroéthane
    cas: { 1649-08-7: pubchem }
    synonyms: [HCFC-132b]
    classes: [freons, liquid-halogenated-hydrocarbons]
    links: { RG-12: '1,2-dichloro-1,1-difluoroéthane', RA-21: '1,2-dichloro-1,1-difluoroéthane' }
  - name: 1,1-dichloro-1-fluoroéthane
    cas: { 1717-00-6: clp }
    synonyms: [HCFC-141b, R141b]
    classes: [freons, liquid-halogenated-hydrocarbons]
    links: { RG-12: '1,1-dichloro-1-fluoroéthane', RA-21: '1,1-dichloro-1-fluoroéthane' }
  - name: dichlorodifluorométhane
    cas: { 75-71-8: sandre }
    synonyms: [CFC-12, fréon 12]
    classes: [freons]
  - name: chlorodifluorométhane
    cas: { 75-45-6: pubchem }
    synonyms: [HCFC-22, fréon 22]
    classes: [freons]
  - name: 1,1,1,2-tétrafluoroéthane
    cas: { 811-97-2: sandre }
    synonyms: [HFC-134a, R134a, norflurane]
    classes: [freons]
