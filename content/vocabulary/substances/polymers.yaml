families: [plastics-resins]
classes:
  - id: heated-polymers
    label: polymères, par leurs produits de pyrolyse
    links:
      RG-66: 'produits de pyrolyse du chlorure de polyvinyle (notamment dans sa soudure thermique), fréons, polyéthylène, polypropylène'
  - id: butylphenol-resin-monomers
    label: par les résines qui en dérivent
    links:
      RG-65: Résines dérivées du para-tert-butylphénol et du para-tert-butylcatéchol
entries:
  - name: PVC
    cas: { 9002-86-2: tsca }
    synonyms:
      [
        chlorure de polyvinyle,
        polychlorure de vinyle,
        fumées de PVC,
        polyvinyl chloride,
        produits de décomposition thermique du PVC,
      ]
    classes: [heated-polymers]
  - name: polyéthylène
    cas: { 9002-88-4: tsca }
    synonyms: [PEHD, PEBD]
    classes: [heated-polymers]
  - name: polypropylène
    cas: { 9003-07-0: tsca }
    classes: [heated-polymers]
  - name: azodicarbonamide
    cas: { 123-77-3: pubchem }
    synonyms: [azodiformamide, ADCA, azoformamide]
    classes: [respiratory-sensitisers]
    links: { RG-66: azodicarbonamide }
  - name: aziridine polyfonctionnelle
    cas: { 52234-82-9: clp }
    synonyms: [polyaziridine, durcisseur aziridine]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-66: aziridine polyfonctionnelle }
  - name: caoutchouc styrène-butadiène
    synonyms: [SBR]
    links: { RG-99: élastomères de type styrène butadiène }
  - name: résine para-tert-butylphénol-formaldéhyde
    cas: { 25085-50-1: tsca }
    synonyms: [résine butylphénolique, PTBP-FR]
    classes: [formaldehyde-polymers, skin-sensitisers]
    links: { RG-65: Résines dérivées du para-tert-butylphénol }
  - name: para-tert-butylphénol
    cas: { 98-54-4: clp }
    synonyms: [4-tert-butylphénol, PTBP]
    classes: [skin-sensitisers, butylphenol-resin-monomers]
  - name: para-tert-butylcatéchol
    cas: { 98-29-3: pubchem }
    synonyms: [4-tert-butylcatéchol, 4-tert-butylpyrocatéchol]
    classes: [skin-sensitisers, butylphenol-resin-monomers]
