families: [allergens]
classes:
  - id: respiratory-sensitisers
    label: sensibilisants respiratoires
    links:
      RA-45: "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits"
  - id: detergent-enzymes
    label: enzymes des détergents
    links: { RG-66bis: inhalation d'aérosols d'enzymes }
  - id: enzymes
    label: enzymes
    links: { RG-63: 'Préparation, manipulation, emploi des enzymes' }
entries:
  - name: enzymes
    synonyms: [détergent enzymatique, lessive aux enzymes]
    classes: [enzymes, respiratory-sensitisers, detergent-enzymes, skin-sensitisers]
  - name: alpha-amylase
    cas: { 9000-90-2: clp, 9000-92-4: tsca }
    synonyms: [amylase, amylase fongique]
    classes: [enzymes, respiratory-sensitisers, detergent-enzymes, skin-sensitisers]
  - name: améliorant de panification
    synonyms: [améliorant de farine]
    classes: [enzymes, respiratory-sensitisers]
  - name: subtilisine
    cas: { 9014-01-1: clp }
    synonyms: [subtilisin]
    classes: [enzymes, respiratory-sensitisers, detergent-enzymes]
  - name: protéase
    cas: { 9068-59-1: clp, 9001-92-7: tsca }
    synonyms: [protéinase, enzymes protéolytiques]
    classes: [enzymes, respiratory-sensitisers, detergent-enzymes, skin-sensitisers]
  - name: cellulase
    cas: { 9012-54-8: clp }
    classes: [enzymes, respiratory-sensitisers, detergent-enzymes]
  - name: lipase
    cas: { 9001-62-1: tsca }
    classes: [enzymes, respiratory-sensitisers, detergent-enzymes]
  - name: mannanase
    cas: { 37288-54-3: tsca }
    classes: [enzymes, respiratory-sensitisers, detergent-enzymes]
  - name: glucoamylase
    cas: { 9032-08-0: tsca }
    synonyms: [amyloglucosidase]
    classes: [enzymes, respiratory-sensitisers]
  - name: xylanase
    cas: { 9025-57-4: tsca, 9025-56-3: tsca }
    synonyms: [hémicellulase]
    classes: [enzymes, respiratory-sensitisers]
  - name: pectinase
    cas: { 9032-75-1: tsca }
    synonyms: [polygalacturonase]
    classes: [enzymes, respiratory-sensitisers]
  - name: phytase
    cas: { 9001-89-2: tsca }
    classes: [enzymes, respiratory-sensitisers]
  - name: glucose oxydase
    cas: { 9001-37-0: tsca }
    synonyms: [glucose oxidase]
    classes: [enzymes, respiratory-sensitisers]
  - name: bêta-glucosidase
    cas: { 9001-22-3: clp }
    classes: [enzymes, respiratory-sensitisers]
  - name: laccase
    cas: { 80498-15-3: clp }
    classes: [enzymes, respiratory-sensitisers]
  - name: papaïne
    cas: { 9001-73-4: clp }
    synonyms: [papain]
    classes: [enzymes, respiratory-sensitisers, skin-sensitisers]
  - name: broméline
    cas: { 9001-00-7: clp }
    synonyms: [bromélaïne, bromelain]
    classes: [enzymes, respiratory-sensitisers]
  - name: ficine
    cas: { 9001-33-6: clp }
    classes: [enzymes, respiratory-sensitisers]
  - name: trypsine
    cas: { 9002-07-7: clp }
    synonyms: [trypsin]
    classes: [enzymes, respiratory-sensitisers]
  - name: chymotrypsine
    cas: { 9004-07-3: clp }
    classes: [enzymes, respiratory-sensitisers]
  - name: pepsine
    cas: { 9001-75-6: clp }
    classes: [enzymes, respiratory-sensitisers]
  - name: présure
    cas: { 9001-98-3: clp }
    synonyms: [chymosine, rennin]
    classes: [enzymes, respiratory-sensitisers]
  - name: pancréatine
    cas: { 8049-47-6: tsca }
    synonyms: [extraits pancréatiques]
    classes: [enzymes, respiratory-sensitisers]
  - name: lysozyme
    cas: { 9001-63-2: tsca }
    classes: [enzymes, respiratory-sensitisers]
