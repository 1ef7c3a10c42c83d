# Disorders of hearing, balance and sight.
classes:
  - id: hearing-loss
    label: atteintes de l'audition
    links:
      RG-29: Hypoacousie par lésion cochléaire irréversible
      RG-42: Hypoacousie de perception
      RG-83: Lésions de l'oreille interne
      RG-92: [surdité de perception, troubles de l'audition irréversibles]
      RA-46: Hypoacousie de perception
      RA-55: [surdité de perception, troubles de l'audition irréversibles]
  - id: conjunctivitis
    label: inflammations de la conjonctive
    links:
      RG-6: conjonctivite
      RG-8: conjonctivite
      RG-14: conjonctivites
      RG-16: conjonctivites
      RG-20: conjonctivite
      RG-32: conjonctivites
      RG-33: conjonctivite
      RG-38: conjonctivite
      RG-47: conjonctivite
      RG-62: Blépharo-conjonctivite
      RG-63: conjonctivite
      RG-74: conjonctivite
      RG-75: conjonctivite
      RG-76: conjonctivite
      RG-80: conjonctivite
      RG-82: conjonctivite
      RG-84: conjonctivites
      RG-93: conjonctivite
      RG-95: conjonctivite
      RA-10: conjonctivite
      RA-13: conjonctivites
      RA-14: conjonctivite
      RA-20: conjonctivite
      RA-26: conjonctivite
      RA-35: conjonctivites
      RA-36: conjonctivite
      RA-43: Blépharo-conjonctivite
      RA-44: conjonctivite
  - id: keratitis
    label: inflammations de la cornée
    links: { RG-6: kératite, RG-20: kératite, RG-80: kératite, RA-10: kératite, RA-20: kératite }
  - id: visual-impairment
    label: atteintes de la vision
    links:
      RG-1: amaurose
      RG-12: Neuropathies optiques
      RG-22: Névrite optique
      RG-26: amaurose ou amblyopie
      RG-27: amblyopie
      RG-34: amblyopie
      RA-8: Névrite optique
      RA-11: amblyopie
      RA-18: amaurose
      RA-21: Neuropathie optique
      RA-23: amaurose ou amblyopie
  - id: other-eye-diseases
    label: affections oculaires
    links:
      RG-6: [blépharite, Cataracte]
      RG-8: blépharite
      RG-20: blépharite
      RG-23: Nystagmus
      RG-68: oculaire
      RG-71: Cataracte
      RG-71bis: Ptérygion
      RG-92: 'Endophtalmie, uvéite'
      RA-7: oculaire
      RA-10: blépharite
      RA-14: blépharite
      RA-20: [blépharite, Cataracte]
      RA-55: 'Endophtalmie, uvéite'

entries:
  - label: surdité
    synonyms: [surdité de perception, surdité neurosensorielle, deafness, surdité partielle]
    classes: [hearing-loss]
    main:
      label: surdité de perception provoquée par les bruits lésionnels
      tables: [RG-42, RA-46]
  - label: hypoacousie
    synonyms:
      [
        déficit auditif,
        déficience auditive,
        atteinte auditive,
        lésion cochléaire,
        hearing impairment,
        scotome auditif,
      ]
    classes: [hearing-loss]
    main:
      label: hypoacousie ou déficit auditif provoqués par les bruits lésionnels
      tables: [RG-42, RA-46]
  - label: perte d'audition
    synonyms:
      [
        perte auditive,
        baisse d'audition,
        baisse auditive,
        perte de l'ouïe,
        difficulté à entendre,
        j'entends mal,
        appareil auditif,
        prothèse auditive,
      ]
    classes: [hearing-loss]
    main:
      label: "perte d'audition, baisse d'audition ou perte auditive par les bruits lésionnels"
      tables: [RG-42, RA-46]
  - label: audition
    synonyms: [ouïe, troubles de l'audition, troubles auditifs, problème d'audition, hearing]
    classes: [hearing-loss]
    links: { RG-26: hyperacousie, RA-23: hyperacousie }
    main:
      label: troubles de l'audition ou troubles auditifs provoqués par les bruits lésionnels
      tables: [RG-42, RA-46]
  - label: sourd
    synonyms: [malentendant, sourde, malentendante]
    classes: [hearing-loss]
    main:
      label: sourd ou malentendant du fait de bruits lésionnels
      tables: [RG-42, RA-46]
  - label: hearing loss
    classes: [hearing-loss]
    main:
      label: hearing loss or deafness caused by harmful noise
      tables: [RG-42, RA-46]
  - label: traumatisme sonore chronique
    synonyms: [traumatisme acoustique chronique, noise-induced hearing loss]
    links:
      RG-42: Hypoacousie de perception par lésion cochléaire irréversible
      RA-46: Hypoacousie de perception par lésion cochléaire irréversible
  - label: acouphènes
    synonyms: [bourdonnements d'oreille, sifflements d'oreille, oreilles qui sifflent, tinnitus]
    links:
      RG-42: accompagnée ou non d'acouphènes
      RG-92: avec acouphènes
      RA-46: accompagnée ou non d'acouphènes
      RA-55: avec acouphènes
  - label: hyperacousie
    synonyms: [hyperacusis]
    links: { RG-26: hyperacousie, RA-23: hyperacousie }
  - label: otite
    synonyms: [otite moyenne, mal à l'oreille, otitis]
    links: { RG-29: Otite moyenne, RG-76: otite compliquée, RG-83: Otites moyennes }
  - label: otite chronique
    synonyms: [chronic otitis]
    links:
      RG-29: Otite moyenne subaiguë ou chronique
      RG-83: Otites moyennes chroniques
  - label: barotraumatisme
    synonyms: [otite barotraumatique, barotraumatisme de l'oreille, dysbarisme, barotrauma]
    links:
      RG-29: [Otite moyenne, Hypoacousie par lésion cochléaire irréversible]
      RG-83: [Otites moyennes, Lésions de l'oreille interne]
  - label: maladie des caissons
    synonyms: [maladie de décompression, caisson disease, decompression sickness]
    links: { RG-29: où la pression est supérieure à la pression atmosphérique }
  - label: vertiges
    synonyms: [syndrome vertigineux, étourdissements, troubles de l'équilibre, vertigo, dizziness]
    links:
      RG-26: vertiges
      RG-27: vertiges
      RG-29: Syndrome vertigineux
      RG-34: vertiges
      RG-64: vertiges
      RG-92: vertiges
      RA-11: vertiges
      RA-23: vertiges
      RA-40: vertiges
      RA-55: vertiges
  - label: atteinte de l'oreille interne
    synonyms: [oreille interne, inner ear disorder]
    classes: [hearing-loss]
    links:
      RG-26: troubles labyrinthiques
      RG-29:
        [
          Syndrome vertigineux,
          troubles labyrinthiques,
          Hypoacousie par lésion cochléaire irréversible,
        ]
      RA-23: troubles labyrinthiques
  - label: syndrome vestibulaire
    synonyms: [troubles labyrinthiques, atteinte cochléo-vestibulaire, vestibular disorder]
    links:
      RG-26: troubles labyrinthiques
      RG-29: [Syndrome vertigineux, troubles labyrinthiques]
      RG-83: Lésions de l'oreille interne
      RG-92: atteinte cochléo-vestibulaire
      RA-23: troubles labyrinthiques
      RA-55: atteinte cochléo-vestibulaire
  - label: conjonctivite
    synonyms:
      [
        yeux rouges,
        œil rouge,
        irritation des yeux,
        irritation oculaire,
        yeux qui piquent,
        larmoiement,
        conjunctivitis,
      ]
    classes: [conjunctivitis]
  - label: kératoconjonctivite virale
    synonyms:
      [conjonctivite virale, kératoconjonctivite épidémique, adénovirus, viral keratoconjunctivitis]
    links: { RG-80: Kératoconjonctivites virales }
  - label: conjonctivite hémorragique
    synonyms: [haemorrhagic conjunctivitis]
    links: { RG-80: Conjonctivite hémorragique }
  - label: conjonctivite phototoxique
    synonyms: [phototoxic conjunctivitis]
    links: { RG-16: Conjonctivites photo-toxiques, RA-35: Conjonctivites photo-toxiques }
  - label: blépharite
    synonyms: [inflammation des paupières, paupière, blépharo-conjonctivite, blepharitis]
    links:
      RG-6: blépharite
      RG-8: blépharite
      RG-20: blépharite
      RG-62: Blépharo-conjonctivite
      RG-93: blépharoconjonctivite
      RA-10: blépharite
      RA-14: blépharite
      RA-20: blépharite
      RA-43: Blépharo-conjonctivite
  - label: kératite
    synonyms: [inflammation de la cornée, cornée, kératoconjonctivite, keratitis]
    classes: [keratitis]
  - label: cataracte
    synonyms: [opacité du cristallin, cataract]
    links: { RG-6: Cataracte, RG-71: Cataracte, RA-20: Cataracte }
  - label: ptérygion
    synonyms: [pterygium]
    links: { RG-71bis: Ptérygion }
  - label: nystagmus
    synonyms: [mouvements involontaires des yeux]
    links: { RG-23: Nystagmus }
  - label: uvéite
    synonyms: [uveitis]
    links: { RG-92: uvéite, RA-55: uvéite }
  - label: endophtalmie
    synonyms: [endophthalmitis]
    links: { RG-92: Endophtalmie, RA-55: Endophtalmie }
  - label: brûlure oculaire
    synonyms: [brûlure des yeux, brûlure de l'œil, eye burn]
    links: { RG-75: Brûlures oculaires }
  - label: névrite optique
    synonyms:
      [neuropathie optique, NORB, névrite optique rétrobulbaire, nerf optique, optic neuritis]
    links:
      RG-12: Neuropathies optiques rétrobulbaires
      RG-22: Névrite optique
      RA-8: Névrite optique
      RA-21: Neuropathie optique rétrobulbaire
  - label: troubles de la vision
    synonyms: [troubles visuels, baisse de la vue, baisse de l'acuité visuelle, visual impairment]
    classes: [visual-impairment]
    links: { RG-6: Cataracte, RG-71: Cataracte, RA-20: Cataracte }
  - label: amblyopie
    synonyms: [amblyopia]
    links:
      RG-26: amblyopie
      RG-27: amblyopie
      RG-34: amblyopie
      RA-11: amblyopie
      RA-23: amblyopie
  - label: amaurose
    synonyms: [cécité, perte de la vue, amaurosis, blindness]
    links: { RG-1: amaurose, RG-26: amaurose, RA-18: amaurose, RA-23: amaurose }
  - label: diplopie
    synonyms: [vision double, diplopia]
    links: { RG-26: diplopie, RA-23: diplopie }
