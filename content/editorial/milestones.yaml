- year: 1898
  source: senate-history
  text:
    fr: >-
      Avec la loi du 9 avril, un ouvrier blessé au travail n’a plus à démontrer la faute de son
      employeur. En échange, son indemnité est forfaitaire.
    en: >-
      Under the law of 9 April, a worker injured at work no longer has to show that the employer was
      at fault. In return, compensation is at a fixed rate.

- year: 1919
  source: sante-et-travail-1919
  text:
    fr: >-
      La loi du 25 octobre applique ce principe aux maladies dues au travail. Les tableaux 1 (plomb)
      et 2 (mercure) datent de cette année-là.
    en: >-
      The law of 25 October applies this principle to diseases caused by work. Tables 1 (lead) and 2
      (mercury) date from that year.

- year: 1946
  source: senate-history
  text:
    fr: La loi du 30 octobre confie l’assurance des risques professionnels à la Sécurité sociale.
    en: The law of 30 October puts Social Security in charge of insuring occupational risks.

- year: 1955
  source: decree-55-806
  text:
    fr: L’agriculture a ses propres tableaux, annexés au décret du 17 juin.
    en: Agriculture has its own tables, annexed to the decree of 17 June.

- year: 1972
  source: law-72-965
  text:
    fr: >-
      La loi du 25 octobre rend obligatoire l’assurance des salariés agricoles contre les risques
      professionnels. La MSA en a la charge dès juillet 1973.
    en: >-
      The law of 25 October makes it compulsory to insure agricultural employees against
      occupational risks. The MSA takes charge in July 1973.

- year: 1985
  source: decree-85-1353
  text:
    fr: >-
      Les tableaux du régime général sont réunis dans une annexe du code de la sécurité sociale, où
      ils figurent toujours.
    en: >-
      The general scheme tables are gathered in an annex to the Social Security Code, where they
      still appear.

- year: 1993
  source: hal-centenary
  text:
    fr: >-
      Les tableaux ne sont plus la seule voie : une maladie qui n’y figure pas peut elle aussi être
      reconnue.
    en: >-
      The tables are no longer the only route: a disease that they do not list can be recognised
      too.

- year: 1998
  source: CSS R. 844-2
  text:
    fr: >-
      La loi du 23 décembre permet à des travailleurs de l’amiante de cesser leur activité plus tôt,
      avec une allocation.
    en: The law of 23 December lets asbestos workers stop work early, with an allowance.

- year: 1999
  source: decree-99-95
  text:
    fr: >-
      Certaines atteintes du bas du dos, dues aux vibrations ou aux charges lourdes, obtiennent
      leurs tableaux au régime général (97 et 98).
    en: >-
      Some lower back disorders, caused by vibration or heavy loads, get their own general scheme
      tables (97 and 98).

- year: 2000
  source: CSS D. 242-6-9
  text:
    fr: >-
      Les malades de l’amiante obtiennent un fonds d’indemnisation dédié, le Fiva, par la loi du 23
      décembre.
    en: >-
      People with asbestos diseases get a dedicated compensation fund, the FIVA, under the law of 23
      December.

- year: 2002
  source: senate-farmers
  text:
    fr: >-
      Le 1er avril, les exploitants agricoles sont à leur tour couverts par la sécurité sociale
      contre les risques professionnels.
    en: On 1 April, self-employed farmers in turn gain social security cover for occupational risks.

- year: 2005
  source: decree-2005-368
  text:
    fr: Le code rural accueille en annexe les tableaux agricoles.
    en: The agricultural tables become an annex to the Rural Code.

- year: 2012
  source: decree-2012-665
  text:
    fr: >-
      Le lien entre pesticides et maladie de Parkinson est reconnu au régime agricole, avec le
      tableau 58.
    en: >-
      The agricultural scheme recognises the link between pesticides and Parkinson’s disease, with
      table 58.

- year: 2015
  source: CSS L. 461-1 (version de 2015)
  text:
    fr: >-
      La loi du 17 août rend la reconnaissance hors tableau plus accessible pour les maladies
      psychiques.
    en: >-
      The law of 17 August makes recognition outside the tables more accessible for mental
      disorders.

- year: 2019
  source: CSS R. 461-10
  text:
    fr: >-
      Une nouvelle procédure s’applique au régime général le 1er décembre : 120 jours francs pour la
      caisse, et 120 de plus si elle saisit le comité régional.
    en: >-
      A new procedure applies in the general scheme from 1 December: 120 clear days for the fund,
      and 120 more if it refers the file to the regional committee.

- year: 2020
  source: CRPM L. 723-13-3
  text:
    fr: Un fonds unique, le FIVP, traite désormais les demandes des victimes de pesticides.
    en: A single fund, the FIVP, now handles claims from pesticide victims.

- year: 2020
  source: decree-2020-1131
  text:
    fr: >-
      En septembre, certaines formes respiratoires aiguës du Covid-19 reçoivent un tableau dans
      chaque régime.
    en: In September, some acute respiratory forms of Covid-19 get a table in each scheme.

- year: 2023
  source: decree-2023-946
  text:
    fr: >-
      Deux cancers de plus sont attribués à l’amiante par les tableaux : ceux du larynx et de
      l’ovaire.
    en: >-
      The tables attribute two more cancers to asbestos: those of the larynx and the ovary.

- year: 2026
  source: CRPM R. 751-115
  text:
    fr: >-
      Pour les maladies déclarées à partir du 1er janvier, les deux régimes suivent les mêmes délais
      d’instruction.
    en: >-
      For diseases declared from 1 January, both schemes follow the same investigation time limits.

- year: 2026
  source: decree-2026-901
  text:
    fr: >-
      Le 30 septembre, des examens jusque-là imposés, comme l’IRM de l’épaule, sont retirés de 41
      tableaux du régime général et, par un second décret, de 14 tableaux agricoles. Les examens
      nécessaires au diagnostic restent à fournir.
    en: >-
      On 30 September, examinations that had been compulsory, such as a shoulder MRI, are removed
      from 41 general scheme tables and, by a second decree, from 14 agricultural tables. The
      examinations needed for the diagnosis must still be supplied.
