# Diseases of the skin and nails, other than cancers.
classes:
  - id: eczema
    label: lésions eczématiformes
    links:
      RG-2: Lésions eczématiformes
      RG-5:
        [
          'Dermite aiguë irritative, ou eczématiforme',
          Dermite chronique irritative ou eczématiforme,
        ]
      RG-8: Dermites eczématiformes
      RG-10: Lésions eczématiformes
      RG-13: Dermites chroniques irritatives ou eczématiformes
      RG-15bis: Lésions eczématiformes
      RG-16: Dermites eczématiformes
      RG-31: Lésions eczématiformes
      RG-33: Dermite aiguë ou eczématiforme
      RG-36: Lésions eczématiformes
      RG-37: Dermites eczématiformes
      RG-38: Lésions eczématiformes
      RG-41: Lésions eczématiformes
      RG-43: Lésions eczématiformes
      RG-47: Lésions eczématiformes
      RG-49: Dermites eczématiformes
      RG-50: Lésions eczématiformes
      RG-51: Lésions eczématiformes
      RG-62: Lésions eczématiformes
      RG-63: Lésions eczématiformes
      RG-65: Lésions eczématiformes
      RG-70: Lésions eczématiformes
      RG-73: Lésions eczématiformes
      RG-74: Dermite eczématiforme
      RG-82: Lésions eczématiformes
      RG-84: Lésions eczématiformes
      RG-95: Lésions eczématiformes
      RA-12: Lésions eczématiformes
      RA-14: Lésions eczématiformes
      RA-25: Lésions eczématiformes
      RA-26: Lésions exczématiformes
      RA-28: Lésions eczématiformes
      RA-34: Lésions eczématiformes
      RA-35: Lésions eczématiformes
      RA-36: cutanéo-muqueuse (cf tableau 44)
      RA-43: Lésions eczématiformes
      RA-44: Lésions eczématiformes
      RA-48: Dermite eczématiforme
  - id: irritant-dermatitis
    label: dermites d'irritation
    links:
      RG-3: Dermites chroniques ou récidivantes
      RG-5: [Dermite aiguë irritative, Dermite chronique irritative]
      RG-11: dermite irritative
      RG-13: Dermites chroniques irritatives
      RG-14: dermites irritatives
      RG-15: dermites irritatives
      RG-15bis: dermite irritative
      RG-20: Dermite de contact orthoergique
      RG-32: Dermites
      RG-33: Dermite aiguë
      RG-36: dermite irritative
      RG-43: dermatites irritatives
      RG-75: irritations cutanées
      RG-84: 'Dermites, conjonctivites irritatives'
      RA-10: dermite d'irritation
      RA-13: dermites irritatives
      RA-14: dermites primitives
      RA-25: Dermatoses d'irritation
      RA-28: dermatites irritatives
      RA-36: dermatite irritative
      RA-48: Dermo-épidermite irritative
  - id: other-dermatitis
    label: inflammations de la peau
    links:
      RG-6: Radiodermites
      RG-8: pyodermites
      RG-16: Dermites photo-toxiques
      RG-19: dermatite chronique atrophiante
      RG-45: acrodermatite papuleuse
      RA-5bis: dermatite chronique atrophiante
      RA-14: pyodermites
      RA-20: Radiodermites
      RA-33: acrodermatite papuleuse
      RA-35: Dermites photo-toxiques
  - id: contact-urticaria
    label: urticaire allergique
    links:
      RG-95: [Urticaire de contact, urticaire géante]
      RA-36: cutanéo-muqueuse (cf tableau 44)
      RA-44: Urticaire de contact
  - id: skin-ulcers
    label: ulcérations de la peau
    links:
      RG-8: Ulcérations
      RG-10: ulcérations cutanées
      RG-20: plaies arsenicales
      RG-40: Infection cutanée granulomateuse ulcéreuse
      RG-63: ulcérations cutanées
      RG-78: ulcérations cutanées
      RA-10: ulcérations cutanées
      RA-14: Ulcérations
      RA-16: Infection cutanée granulomateuse ulcéreuse
      RA-34: ulcérations cutanées
  - id: skin-mycoses
    label: mycoses cutanées
    links:
      RG-46: [Mycoses de la peau glabre, Mycoses du cuir chevelu, Mycoses des orteils]
      RA-15: [Mycoses de la peau glabre, Mycoses du cuir chevelu, Mycoses des orteils]
  - id: skin-infections
    label: infections de la peau
    links:
      RG-8: pyodermites
      RG-18: Pustule maligne
      RG-19: érythème migrant
      RG-40: [tuberculose cutanée, Infection cutanée granulomateuse]
      RG-76:
        [
          panaris,
          érysipèle,
          gonococcie cutanée,
          Tréponématose primaire cutanée,
          surinfection des atteintes cutanées,
        ]
      RG-88: [Forme cutanée, Formes cutanées]
      RA-4: Pustule maligne
      RA-5bis: érythème migrant
      RA-14: pyodermites
      RA-16: [tuberculose cutanée, Infection cutanée granulomateuse]
      RA-51: [Forme cutanée, Formes cutanées]
  - id: nail-infections
    label: périonyxis et onyxis
    links:
      RG-46: onyxis
      RG-77: [Inflammation périunguéale, onyxis]
      RA-15: [onyxis, Inflammation périunguéale]
  - id: other-skin-diseases
    label: affections de la peau
    links:
      RG-9: [Acné, porphyrie cutanée tardive]
      RG-20: mélanodermie
      RG-24: manifestations cutanées d'allergie
      RG-25: sclérodermie systémique progressive
      RG-36: [Papulo-pustules multiples, Granulome cutané]
      RG-45: porphyrie cutanée tardive
      RA-6: manifestations cutanées d'allergie
      RA-10: mélanodermie
      RA-22: sclérodermie systémique progressive
      RA-25: [Papulo-pustules multiples, Granulome cutané]
      RA-33: porphyrie cutanée tardive

entries:
  - label: eczéma
    synonyms: [lésions eczématiformes, dermite eczématiforme]
    classes: [eczema]
    main:
      label: eczéma de mécanisme allergique
      tables: [RG-65, RA-44]
  - label: eczéma de contact
    synonyms:
      [
        eczéma allergique,
        eczéma de contact allergique,
        dermatite allergique,
        dermite allergique,
        dermatite de contact allergique,
        dermatite allergique de contact,
        allergie de contact,
        allergic contact dermatitis,
        eczéma du visage,
        eczéma aéroporté,
      ]
    classes: [eczema]
    main:
      label: eczéma allergique ou dermatite allergique de contact
      tables: [RG-65, RA-44]
  - label: dermatite de contact
    synonyms: [dermite de contact]
    classes: [eczema, irritant-dermatitis]
    main:
      label: dermite de contact ou dermatite de contact allergique
      tables: [RG-65, RA-44]
  - label: contact dermatitis
    classes: [eczema, irritant-dermatitis]
    main:
      label: contact dermatitis of allergic origin
      tables: [RG-65, RA-44]
  - label: eczéma des mains
    synonyms:
      [
        allergie des mains,
        dermatite des mains,
        hand eczema,
        eczéma des doigts,
        eczéma dyshidrosique,
        dyshidrose,
        pulpite des doigts,
      ]
    classes: [eczema]
    main:
      label: allergie des mains ou dermatite des mains de type eczéma
      tables: [RG-65, RA-44]
  - label: eczéma chronique
    synonyms: [chronic eczema]
    classes: [eczema]
    main:
      label: eczéma chronique de mécanisme allergique
      tables: [RG-65, RA-44]
  - label: dermatite
    synonyms: [inflammation de la peau, dermatitis]
    classes: [eczema, irritant-dermatitis, other-dermatitis]
    main:
      label: dermatite eczématiforme de mécanisme allergique
      tables: [RG-65, RA-44]
  - label: dermite
    synonyms: [dermo-épidermite]
    classes: [eczema, irritant-dermatitis, other-dermatitis]
    main:
      label: dermite eczématiforme de mécanisme allergique
      tables: [RG-65, RA-44]
  - label: dermite irritative
    synonyms:
      [
        dermatite irritative,
        dermite d'irritation,
        dermatite d'irritation,
        dermite orthoergique,
        irritation de la peau,
        irritation cutanée,
        irritant dermatitis,
        skin irritation,
      ]
    classes: [irritant-dermatitis]
  - label: gale du ciment
    synonyms: [cement dermatitis]
    links: { RG-8: Dermites eczématiformes, RA-14: [dermites primitives, Lésions eczématiformes] }
  - label: sécheresse de la peau
    synonyms: [peau sèche, xérose cutanée, dry skin]
    links: { RG-84: 'Dermites, conjonctivites irritatives', RA-48: dessiccation de la peau }
  - label: crevasses
    synonyms: [gerçures, chapped skin, mains abîmées, mains gercées, mains qui pèlent]
    classes: [irritant-dermatitis]
  - label: démangeaisons
    synonyms: [prurit, peau qui gratte, itching]
    classes: [eczema, contact-urticaria]
    links: { RG-76: prurit }
    main:
      label: démangeaisons (prurit) de l'eczéma de mécanisme allergique
      tables: [RG-65, RA-44]
  - label: éruption cutanée
    synonyms: [rougeurs de la peau, skin rash, plaques rouges]
    classes: [eczema, irritant-dermatitis, contact-urticaria]
    main:
      label: éruption cutanée eczématiforme de mécanisme allergique
      tables: [RG-65, RA-44]
  - label: urticaire
    synonyms: [urticaria]
    classes: [contact-urticaria]
    links: { RG-45: urticaire, RA-33: urticaire }
    main:
      label: urticaire de contact de mécanisme allergique
      tables: [RG-95, RA-44]
  - label: urticaire de contact
    synonyms: [urticaire allergique, contact urticaria]
    classes: [contact-urticaria]
  - label: photosensibilisation
    synonyms: [dermite phototoxique, phototoxicité, photodermatose, phototoxic dermatitis]
    links: { RG-16: Dermites photo-toxiques, RA-35: Dermites photo-toxiques }
  - label: radiodermite
    synonyms: [radiodermatite, brûlure radiologique, radiation dermatitis]
    links: { RG-6: Radiodermites, RA-20: Radiodermites }
  - label: radiolésion des muqueuses
    synonyms: [radio-épithélite, radiomucite, radiation mucositis]
    links:
      RG-6: [Radio-épithélite aiguë des muqueuses, Radiolésions chroniques des muqueuses]
      RA-20: [Radio-épithélite aiguë des muqueuses, Radio-lésions chroniques des muqueuses]
  - label: ulcération cutanée
    synonyms: [ulcère cutané, ulcère de la peau, ulcération de la peau, skin ulcer]
    classes: [skin-ulcers]
  - label: pigeonneau
    synonyms: [chrome ulcer]
    links: { RG-10: Ulcérations cutanées, RA-34: Ulcérations cutanées }
  - label: brûlure chimique
    synonyms: [brûlure, brûlure cutanée, chemical burn]
    links:
      RG-20: Effets caustiques
      RG-32: Brûlures chimiques
      RG-75: Brûlures et irritations cutanées
  - label: acné
    synonyms: [lésions acnéiformes]
    links: { RG-9: Acné, RG-36: Papulo-pustules multiples, RA-25: Papulo-pustules multiples }
  - label: chloracné
    synonyms: [acné chlorique]
    links: { RG-9: Acné }
  - label: boutons d'huile
    synonyms: [élaïoconiose, papulo-pustules, oil acne]
    links: { RG-36: Papulo-pustules multiples, RA-25: Papulo-pustules multiples }
  - label: folliculite
    synonyms: [folliculitis]
    links:
      RG-36: Papulo-pustules multiples
      RG-46: folliculite suppurée
      RA-15: folliculite suppurée
      RA-25: Papulo-pustules multiples
  - label: furoncle
    synonyms: [furonculose, furuncle]
    links: { RG-36: complications furonculeuses, RA-25: complications furonculeuses }
  - label: pyodermite
    synonyms: [pyoderma]
    links: { RG-8: pyodermites, RA-14: pyodermites }
  - label: granulome cutané
    synonyms: [skin granuloma]
    links:
      RG-36: Granulome cutané
      RG-40: Infection cutanée granulomateuse
      RA-16: Infection cutanée granulomateuse
      RA-25: Granulome cutané
  - label: porphyrie cutanée tardive
    synonyms: [porphyrie, porphyria cutanea tarda]
    links:
      RG-9: porphyrie cutanée tardive
      RG-45: porphyrie cutanée tardive
      RA-33: porphyrie cutanée tardive
  - label: mélanodermie
    synonyms: [hyperpigmentation, melanoderma]
    links: { RG-20: Mélanodermie, RA-10: 'mélanodermie : hyperpigmentation grisâtre' }
  - label: hyperkératose palmo-plantaire
    synonyms:
      [
        kératodermie palmo-plantaire,
        dyskératose palmo-plantaire,
        kératose arsenicale,
        palmoplantar keratosis,
      ]
    links: { RG-20: Dyskératoses palmo-plantaires, RA-10: hyperkératose palmo-plantaire }
  - label: lichen plan
    synonyms: [lichen planus]
    links: { RG-45: lichen plan, RA-33: lichen plan }
  - label: érythème noueux
    synonyms: [erythema nodosum]
    links: { RG-45: érythème noueux, RA-33: érythème noueux }
  - label: acrodermatite papuleuse
    synonyms: [syndrome de Gianotti-Crosti, papular acrodermatitis]
    links: { RG-45: acrodermatite papuleuse, RA-33: acrodermatite papuleuse }
  - label: infection cutanée
    synonyms: [infection de la peau, skin infection]
    classes: [skin-infections, skin-mycoses]
  - label: mycose
    synonyms:
      [
        mycose cutanée,
        mycose de la peau,
        dermatophytose,
        dermatophytie,
        dermatomycose,
        dermatophyte,
        Trichophyton,
        fungal skin infection,
      ]
    classes: [skin-mycoses]
  - label: herpès circiné
    synonyms: [mycose de la peau glabre, dermatophytie circinée, tinea corporis]
    links: { RG-46: Mycoses de la peau glabre, RA-15: Mycoses de la peau glabre }
  - label: teigne
    synonyms: [Microsporum, ringworm]
    links:
      RG-46: [Mycoses de la peau glabre, Mycoses du cuir chevelu]
      RA-15: [Mycoses de la peau glabre, Mycoses du cuir chevelu]
  - label: mycose du cuir chevelu
    synonyms: [kérion, tinea capitis]
    links: { RG-46: Mycoses du cuir chevelu, RA-15: Mycoses du cuir chevelu }
  - label: mycose des pieds
    synonyms:
      [pied d'athlète, mycose des orteils, intertrigo des orteils, athlete's foot, tinea pedis]
    links: { RG-46: Mycoses des orteils, RA-15: Mycoses des orteils }
  - label: onyxis
    synonyms: [infection de l'ongle, onychomycose, mycose des ongles, nail infection]
    classes: [nail-infections]
  - label: périonyxis
    synonyms: [paronychie, inflammation périunguéale, paronychia]
    links: { RG-77: Inflammation périunguéale, RA-15: Inflammation périunguéale }
  - label: onycholyse
    synonyms: [décollement de l'ongle, onycholysis]
    links: { RG-77: onycholyse, RA-15: onycholyse }
  - label: panaris
    synonyms: [whitlow]
    links:
      RG-76: panaris
      RG-77: "Inflammation périunguéale, douloureuse d'origine infectieuse"
      RA-15: "Inflammation périunguéale, douloureuse d'origine infectieuse"
  - label: bandes de Mees
    synonyms: [Mees' lines]
    links: { RA-10: bandes de Mees }
  - label: dermatose
    synonyms: [affection dermatologique, dermatosis]
    classes:
      [
        eczema,
        irritant-dermatitis,
        other-dermatitis,
        contact-urticaria,
        skin-ulcers,
        skin-mycoses,
        skin-infections,
        nail-infections,
        other-skin-diseases,
      ]
    main:
      label: dermatose eczématiforme de mécanisme allergique
      tables: [RG-65, RA-44]
